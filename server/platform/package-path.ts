import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(
  createRequire(import.meta.url).resolve('digital-notarization-platform/package.json'),
);

/** A path inside this package, the same from the sources and from the bundle in dist/. */
export function packagePath(...segments: string[]): string {
  return join(root, ...segments);
}
