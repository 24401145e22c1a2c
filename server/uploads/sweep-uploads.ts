import { DAY, HOUR, later } from '@notary/core/time';
import { lt } from 'drizzle-orm';
import type { Sweep } from '../platform/capability';
import { uploads } from './tables';

export const sweepUnusedUploads: Sweep = {
  name: 'unused-uploads',
  everyMs: HOUR,
  run: ({ db, clock, files }) =>
    db.transaction(async tx => {
      const expired = lt(uploads.createdAt, later(clock.now(), -DAY));
      const unused = await tx.delete(uploads).where(expired).returning();
      await files.destroy(
        tx,
        unused.map(upload => upload.fileRef),
      );
    }),
};
