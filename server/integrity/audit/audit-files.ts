import { eq, gt, isNull, ne, or } from 'drizzle-orm';
import { pages } from '../../cases/tables';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { files } from '../../platform/tables';
import { attempt } from './attempt';
import { inPages, type Faults } from './fault';

export async function* auditFiles(ctx: Context, db: Db): Faults {
  const stored = inPages<{ id: string }>((last, limit) =>
    db
      .select({ id: files.id })
      .from(files)
      .where(last && gt(files.id, last.id))
      .orderBy(files.id)
      .limit(limit),
  );
  for await (const page of stored) {
    for (const { id } of page) {
      if (await attempt(() => ctx.files.read(db, id))) continue;
      yield {
        check: 'files',
        subject: `file ${id}`,
        problem: 'is missing, changed or undecryptable',
      };
    }
  }

  const strayPages = await db
    .select({ caseId: pages.caseId, id: pages.id })
    .from(pages)
    .leftJoin(files, eq(files.id, pages.fileRef))
    .where(or(isNull(files.id), ne(files.sha256, pages.sha256), ne(files.ownerId, pages.caseId)));
  for (const { caseId, id } of strayPages) {
    yield {
      check: 'files',
      subject: `case ${caseId}`,
      problem: `page ${id} is not the one stored`,
    };
  }
}
