// On Linux sharp must be loaded by the main thread first, or it is unloaded with a worker.
import 'sharp';
import { packagePath } from '../../platform/package-path';
import type { Recognizer } from '../recognizer';
import { Lane } from './lane';

const TIME_LIMIT_MS = 120_000;

/** The real recognizer. Its threads start, and load their models, on first use. */
export function createRecognizer({ workers = 1 }: { workers?: number } = {}): Recognizer {
  const worker = {
    filename: packagePath('dist', 'recognition-worker.js'),
    timeLimitMs: TIME_LIMIT_MS,
  };
  const pages = new Lane({ ...worker, threads: workers });
  // A thread of its own, so that a QR code never waits for a page to end.
  const codes = new Lane({ ...worker, threads: 1 });
  return {
    readPage: (image, options) => pages.run('page', image, options?.urgent),
    readCardQr: image => codes.run('cardQr', image),
    async close() {
      await Promise.all([pages.close(), codes.close()]);
    },
  };
}
