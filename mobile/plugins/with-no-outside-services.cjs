// The scanner, the WebView and notifications each bring a link to an outside service.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const METRICS_UPLOADER =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
/** It makes Google Play download a scanner screen, which this app never opens. */
const SCANNER_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';
const WEBVIEW_OPT_OUTS = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

module.exports = config =>
  withPlugins(config, [withoutScannerServices, withoutWebViewServices, withoutPush]);

/** Android's QR reader is ML Kit, which sends usage figures to Google and has no setting for it. */
function withoutScannerServices(config) {
  return withAndroidManifest(config, mod => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = withRemoval(application.service, METRICS_UPLOADER);
    application['meta-data'] = withRemoval(application['meta-data'], SCANNER_DOWNLOAD);
    return mod;
  });
}

/** Marks an entry of a library's manifest, so that the build leaves it out. */
function withRemoval(entries = [], name) {
  return [
    ...entries.filter(({ $ }) => $['android:name'] !== name),
    { $: { 'android:name': name, 'tools:node': 'remove' } },
  ];
}

function withoutWebViewServices(config) {
  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [name, value] of Object.entries(WEBVIEW_OPT_OUTS))
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    return mod;
  });
}

/** Notifications are local, so the app needs no entitlement to Apple's push service. */
function withoutPush(config) {
  return withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}
