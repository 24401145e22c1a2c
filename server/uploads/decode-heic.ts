import { SECOND } from '@notary/core/time';
import sharp, { type Sharp } from 'sharp';
import { packagePath } from '../platform/package-path';
import { workerThread } from '../platform/worker-thread';
import type decode from './heic-worker';

// One photo at a time bounds the memory, and an idle thread gives it back.
const decodeOnThread = workerThread<Buffer, Awaited<ReturnType<typeof decode>>>(
  packagePath('dist', 'heic-worker.js'),
  5 * SECOND,
);

/** sharp reads a HEIC's header but has no decoder for it, and this one would block the server. */
export async function decodeHeic(photo: Buffer): Promise<Sharp> {
  const { data, width, height } = await decodeOnThread(photo);
  return sharp(data, { raw: { width, height, channels: 4 } });
}
