import { SECOND } from '@notary/core/time';
import sharp, { type Sharp } from 'sharp';
import { Tinypool } from 'tinypool';
import { packagePath } from '../platform/package-path';
import type decode from './heic-worker';

// One photo at a time bounds the memory, and an idle thread gives it back.
const pool = new Tinypool({
  filename: packagePath('dist', 'heic-worker.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * SECOND,
});

/** sharp reads a HEIC's header but has no decoder for it, and this one would block the server. */
export async function decodeHeic(photo: Buffer): Promise<Sharp> {
  const { data, width, height } = await (pool.run(photo) as ReturnType<typeof decode>);
  return sharp(data, { raw: { width, height, channels: 4 } });
}
