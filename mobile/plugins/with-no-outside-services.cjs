// Two Expo modules bring a link to an outside service that this app does not want.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const METRICS_UPLOADER =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = config => withPlugins(config, [withoutScannerMetrics, withoutPush]);

/** Android's QR reader is ML Kit, which sends usage figures to Google and has no setting for it. */
function withoutScannerMetrics(config) {
  return withAndroidManifest(config, mod => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== METRICS_UPLOADER),
      { $: { 'android:name': METRICS_UPLOADER, 'tools:node': 'remove' } },
    ];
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
