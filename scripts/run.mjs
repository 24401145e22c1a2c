// The commands of package.json: node scripts/run.mjs NAME [ARGUMENTS]
import { buildServer, buildWebApp, generateAppFiles, install, node, npm, npx } from './steps.mjs';

const [name, ...args] = process.argv.slice(2);

const commands = {
  build: [buildServer, buildWebApp],
  install: [install, generateAppFiles],
  start: [install, buildServer, buildWebApp, startDemo],
  test: [
    install,
    generateAppFiles,
    () => npx('vitest', 'run', '--project', 'node'),
    () => npm('test', '--workspace', 'mobile'),
  ],
  'test:system': [
    install,
    buildServer,
    buildWebApp,
    () => npx('vitest', 'run', '--project', 'system'),
    () => npm('run', 'test:screens', '--workspace', 'mobile'),
    () => npx('playwright', 'test'),
  ],
  faults: [install, buildServer, runLongFaultTest],
  bench: [install, buildServer, buildWebApp, () => npx('tsx', 'bench/main.ts', ...args)],
  phones: [install, generateAppFiles, exportPhoneBundles],
};

/** In this process, so that a signal reaches the server itself. */
async function startDemo() {
  process.argv.splice(2, Infinity, 'demo', ...args);
  await import('../dist/notary.js');
}

function runLongFaultTest() {
  process.env.FAULT_ROUNDS ??= '200';
  npx('vitest', 'run', '--project', 'system', 'server/operations/faults');
}

function exportPhoneBundles() {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  node('scripts/expo.mjs', 'export', ...platforms, '--no-bytecode', '--output-dir', '.expo/phones');
}

for (const step of commands[name]) await step();
