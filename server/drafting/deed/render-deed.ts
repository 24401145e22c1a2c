import { HOUR } from '@notary/core/time';
import { packagePath } from '../../platform/package-path';
import { workerThread } from '../../platform/worker-thread';
import type { Deed, WrittenDeed } from './write-deed';

/**
 * `writeDeed` on a thread of its own, so that no deed holds up other requests. One thread renders
 * dozens of deeds a second once it has shaped their words.
 */
export const renderDeed = workerThread<Deed, WrittenDeed>(
  packagePath('dist', 'deed-worker.js'),
  HOUR,
);
