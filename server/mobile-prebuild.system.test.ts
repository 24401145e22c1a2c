import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { packagePath } from './platform/package-path';

const HOST = 'notary.example';
const PINS = ['current key', 'backup key'].map(key =>
  createHash('sha256').update(key).digest('base64'),
);
const PRODUCTION = { NOTARY_API_URL: `https://${HOST}`, NOTARY_API_PINS: PINS.join(',') };
const COPIED = [
  'scripts',
  ...['package.json', 'app.config.ts', 'plugins', 'assets'].map(name => `mobile/${name}`),
];

/** Runs `expo prebuild` on a copy of the app, and returns the text files that it generated. */
async function prebuild(settings, platform = 'all') {
  const root = await mkdtemp(join(tmpdir(), 'notary-prebuild-'));
  try {
    await mkdir(join(root, 'mobile'));
    for (const path of COPIED) await cp(packagePath(path), join(root, path), { recursive: true });
    await symlink(packagePath('node_modules'), join(root, 'node_modules'));
    const env = { PATH: process.env.PATH, HOME: root, ...settings };
    const command = ['scripts/expo.mjs', 'prebuild', '--no-install', '--platform', platform];
    await promisify(execFile)(process.execPath, command, { cwd: root, env });

    const paths = await readdir(join(root, 'mobile'), { recursive: true });
    const wanted = paths.filter(path =>
      /^(android|ios)\/.*\.(xml|plist|entitlements|properties|json|strings)$/.test(path),
    );
    const texts = await Promise.all(
      wanted.map(path => readFile(join(root, 'mobile', path), 'utf8')),
    );
    return (ending: string) =>
      texts[wanted.findIndex(path => path.endsWith(ending))].replace(/>\s+</g, '><');
  } finally {
    await rm(root, { recursive: true });
  }
}

describe('a production build', () => {
  let generated;
  beforeAll(async () => {
    generated = await prebuild(PRODUCTION);
  });
  const pinSet = `<domain includeSubdomains="false">${HOST}</domain><pin-set>${PINS.map(pin => `<pin digest="SHA-256">${pin}</pin>`).join('')}</pin-set>`;

  test('pins both keys on Android, with no cleartext and no user CA', () => {
    const config = generated('main/res/xml/network_security_config.xml');
    expect(config).toContain(pinSet);
    expect(config).not.toMatch(/cleartextTrafficPermitted="true"|src="user"/);
    expect(generated('main/AndroidManifest.xml')).toContain(
      'android:networkSecurityConfig="@xml/network_security_config"',
    );
  });

  test.each(['debug', 'debugOptimized'])(
    'keeps the pins in the %s variant, which can reach Metro',
    variant => {
      const config = generated(`${variant}/res/xml/network_security_config.xml`);
      expect(config).toContain('<base-config cleartextTrafficPermitted="true">');
      expect(config).toContain(`<domain-config cleartextTrafficPermitted="false">${pinSet}`);
    },
  );

  test('pins both keys on iOS, with no exception for plain HTTP', () => {
    const identities = PINS.map(
      pin => `<dict><key>SPKI-SHA256-BASE64</key><string>${pin}</string></dict>`,
    ).join('');
    const plist = generated('/Info.plist');
    expect(plist).toContain(
      `<key>NSPinnedDomains</key><dict><key>${HOST}</key><dict><key>NSPinnedLeafIdentities</key><array>${identities}</array>`,
    );
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(plist).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });

  test('turns off the network inspector, which would go round the pins', () => {
    expect(generated('gradle.properties')).toContain('EX_DEV_CLIENT_NETWORK_INSPECTOR=false');
    expect(JSON.parse(generated('Podfile.properties.json')).EX_DEV_CLIENT_NETWORK_INSPECTOR).toBe(
      'false',
    );
  });

  test('asks for the camera, and not for storage, the microphone or overlays', () => {
    const tags = generated('main/AndroidManifest.xml').match(/<uses-permission [^>]+>/g);
    const names = removed =>
      tags
        .filter(tag => tag.includes('tools:node="remove"') === removed)
        .map(tag => /permission\.(\w+)/.exec(tag)[1])
        .sort();
    expect(names(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
    expect(names(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(generated('/Info.plist')).toContain('NSCameraUsageDescription');
    expect(generated('/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
  });

  test('starts in a scene, as iOS 27 demands', () => {
    expect(generated('/Info.plist')).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
  });

  test('asks an iPhone for the camera in its own language', () => {
    expect(generated('vi.lproj/InfoPlist.strings')).toContain('Máy ảnh dùng để chụp');
    expect(generated('en.lproj/InfoPlist.strings')).toContain('The camera photographs');
  });

  test('installs only on an iOS whose WebView can run the PDF viewer', () => {
    expect(JSON.parse(generated('Podfile.properties.json'))['ios.deploymentTarget']).toBe('18.0');
  });

  test('has no Android backup, push entitlement, or link from the scanner or WebView to Google', () => {
    const manifest = generated('main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toMatch(/TransportBackendDiscovery" tools:node="remove"/);
    expect(manifest).toMatch(/vision.DEPENDENCIES" tools:node="remove"/);
    expect(manifest).toContain('WebView.MetricsOptOut" android:value="true"');
    expect(manifest).toContain('WebView.EnableSafeBrowsing" android:value="false"');
    expect(generated('.entitlements')).not.toContain('aps-environment');
  });
});

test.each([
  ['no settings', 'android', {}, /must start with https/],
  ['no pins', 'android', { NOTARY_API_URL: PRODUCTION.NOTARY_API_URL }, /needs two different pins/],
  [
    'an http address',
    'ios',
    { ...PRODUCTION, NOTARY_API_URL: `http://${HOST}` },
    /must start with https/,
  ],
])('a production prebuild with %s fails on %s', async (_, platform, settings, message) => {
  await expect(prebuild(settings, platform)).rejects.toThrow(message);
});
