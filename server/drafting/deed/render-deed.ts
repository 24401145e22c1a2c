import { HOUR } from '@notary/core/time';
import { Tinypool } from 'tinypool';
import { packagePath } from '../../platform/package-path';
import type { Deed, WrittenDeed } from './write-deed';

// One thread renders dozens of deeds a second once it has shaped their words.
const pool = new Tinypool({
  filename: packagePath('dist', 'deed-worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: HOUR,
});

/** `writeDeed` on a thread of its own, so that no deed holds up other requests. */
export function renderDeed(deed: Deed): Promise<WrittenDeed> {
  return pool.run(deed) as Promise<WrittenDeed>;
}
