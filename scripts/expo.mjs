// Runs the Expo command line in mobile/, kept off the network: node scripts/expo.mjs export ...
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const mobile = new URL('../mobile/', import.meta.url);
const cli = createRequire(mobile).resolve('expo/bin/cli');
const noProbe = fileURLToPath(new URL('expo-no-probe.cjs', import.meta.url));

const { status } = spawnSync(process.execPath, [cli, ...process.argv.slice(2)], {
  cwd: mobile,
  stdio: 'inherit',
  env: {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(noProbe)}`,
  },
});
process.exit(status ?? 1);
