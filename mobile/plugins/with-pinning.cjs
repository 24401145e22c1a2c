// Pins the API's keys in each system's own network settings. JavaScript pinning libraries hook
// React Native's fetch, which Expo replaces. The settings are read at prebuild only, so that
// bundles can be exported without them.
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const { readServer } = require('./read-server.cjs');

const RESOURCE = 'network_security_config';
/** Debug variants also reach Metro in the clear, and trust a CA that the developer installed. */
const SOURCE_SETS = { main: false, debug: true, debugOptimized: true };

module.exports = (config, settings) =>
  withPlugins(config, [
    [withPinnedDomains, settings],
    [withSecurityConfigFiles, settings],
    withSecurityConfigInManifest,
  ]);

function withPinnedDomains(config, settings) {
  return withInfoPlist(config, mod => {
    const { host, pins } = readServer(settings);
    const identities = pins.map(pin => ({ 'SPKI-SHA256-BASE64': pin }));
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: settings.development,
      ...(pins.length > 0 && {
        NSPinnedDomains: { [host]: { NSPinnedLeafIdentities: identities } },
      }),
    };
    return mod;
  });
}

function withSecurityConfigFiles(config, settings) {
  return withDangerousMod(config, [
    'android',
    async mod => {
      const server = readServer(settings);
      for (const [sourceSet, debug] of Object.entries(SOURCE_SETS)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, `${RESOURCE}.xml`), securityConfig(server, debug));
      }
      return mod;
    },
  ]);
}

function withSecurityConfigInManifest(config) {
  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return mod;
  });
}

/** The pin set has no expiry date: past one, Android would silently stop pinning. */
function securityConfig({ host, pins }, debug) {
  const anchors = debug ? ['system', 'user'] : ['system'];
  const pinned = `
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="false">${host}</domain>
    <pin-set>${pins.map(pin => `\n      <pin digest="SHA-256">${pin}</pin>`).join('')}
    </pin-set>
  </domain-config>`;
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${debug}">
    <trust-anchors>${anchors.map(source => `<certificates src="${source}" />`).join('')}</trust-anchors>
  </base-config>${pins.length > 0 ? pinned : ''}
</network-security-config>
`;
}
