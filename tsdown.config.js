import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { defineConfig } from 'tsdown';

const workers = readdirSync('server', { recursive: true })
  .filter(path => path.endsWith('-worker.ts'))
  .map(path => [basename(path, '.ts'), `server/${path}`]);

export default defineConfig({
  entry: { notary: 'server/cli/notary.ts', ...Object.fromEntries(workers) },
  platform: 'node',
  fixedExtension: false,
  // The browser build of the app shares dist/.
  clean: false,
  dts: false,
  logLevel: 'warn',
  outputOptions: { chunkFileNames: 'chunks/[name].js' },
});
