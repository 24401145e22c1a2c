// The set-up steps behind `npm start` and `npm test`. They need only Node, and each is done again
// only when its inputs have changed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const NOT_INPUTS =
  /^(node_modules|generated|android|ios|testing|\..*|expo-env\.d\.ts|.*\.test\..*)$/;

/** Runs a Node script, and ends this process if it fails. */
export function node(script, ...args) {
  const { status } = spawnSync(process.execPath, [script, ...args], { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

export const npm = (...args) => node(process.env.npm_execpath, ...args);

/** Runs a command of an installed package. */
export const npx = (...args) => npm('exec', '--no', '--', ...args);

function addToHash(hash, path) {
  if (statSync(path).isFile()) return hash.update(path).update(readFileSync(path));
  const names = readdirSync(path).filter(name => !NOT_INPUTS.test(name));
  return names.sort().reduce((sum, name) => addToHash(sum, join(path, name)), hash);
}

function whenChanged({ title, inputs, stamp }, work) {
  const digest = inputs.reduce(addToHash, createHash('sha256')).digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`\n${title}…`);
  rmSync(stamp, { force: true });
  work();
  writeFileSync(stamp, digest);
}

export function install() {
  whenChanged(
    { title: 'Installing packages', inputs: ['package-lock.json'], stamp: 'node_modules/.stamp' },
    () => npm('ci', '--ignore-scripts', '--include=dev', '--loglevel=error'),
  );
}

export function buildServer() {
  const inputs = ['package-lock.json', 'tsdown.config.js', 'core', 'server'];
  whenChanged({ title: 'Building the server', inputs, stamp: 'dist/.stamp' }, () => {
    rmSync('dist/chunks', { recursive: true, force: true });
    node(createRequire(import.meta.url).resolve('tsdown/run'));
  });
}

export function generateAppFiles() {
  const inputs = ['package-lock.json', 'mobile'];
  whenChanged(
    { title: 'Bundling the PDF viewer', inputs, stamp: 'mobile/src/generated/.stamp' },
    () => node('mobile/scripts/generate.mjs'),
  );
}

export function buildWebApp() {
  generateAppFiles();
  const title = 'Building the app for the browser (about a minute the first time)';
  const inputs = ['package-lock.json', 'core', 'mobile'];
  whenChanged({ title, inputs, stamp: 'dist/web/.stamp' }, () =>
    node('scripts/expo.mjs', 'export', '--platform', 'web', '--output-dir', '../dist/web'),
  );
}
