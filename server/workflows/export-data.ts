import type { CaseView } from '@notary/core/contract/case-view';
import type { FileReply } from '@notary/core/contract/endpoint';
import { exportData as endpoint } from '@notary/core/contract/privacy';
import type { Actor } from '@notary/core/policy';
import { isProblem } from '@notary/core/problem';
import { vietnamDay } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import { zipSync } from 'fflate';
import { parties } from '../cases/tables';
import type { Context } from '../platform/context';
import { describeAccount, listOwnPhotos } from '../privacy/describe-account';
import { casesNaming } from '../privacy/plan-erasure';
import { openDocument } from './open-document';
import { viewCase } from './view-case';

/** The archive is built in memory, on the server and then on a phone. */
const MAX_FILE_BYTES = 100 * 2 ** 20;

interface Attachment {
  name: string;
  read(): Promise<Uint8Array>;
}

type LeftOut = { name: string; reason: 'size_limit' | 'integrity_failed' }[];

/** Cases are read as the person reads them in the app, so the export tells no more than the app. */
export async function exportData(ctx: Context, actor: Actor): Promise<FileReply> {
  const cases: CaseView[] = [];
  for (const id of await casesNaming(ctx.db, eq(parties.userId, actor.id))) {
    cases.push(await viewCase(ctx, actor, id));
  }
  const stored = (name: string, fileRef: string): Attachment => ({
    name,
    read: () => ctx.files.read(ctx.db, fileRef),
  });
  const photos = await listOwnPhotos(ctx.db, actor.id);
  const { files, leftOut } = await pack([
    ...photos.map(({ name, fileRef }) => stored(name, fileRef)),
    ...cases.flatMap(({ id, document }) => {
      if (!document) return [];
      const read = async (): Promise<Uint8Array> =>
        (await openDocument(ctx, actor, document.id)).bytes;
      return { name: `cases/${id}/document.pdf`, read };
    }),
    ...cases.flatMap(({ id, pages }) =>
      pages.map(({ order, fileRef }) => stored(`cases/${id}/page-${order}.jpg`, fileRef)),
    ),
  ]);

  const now = ctx.clock.now();
  const data = { exportedAt: now, ...(await describeAccount(ctx, actor)), cases, leftOut };
  const json = Buffer.from(JSON.stringify(data, null, 2));
  return {
    // Photos and PDFs are compressed already.
    bytes: zipSync({ 'data.json': json, ...files }, { level: 0 }),
    contentType: endpoint.reply.file,
    fileName: `du-lieu-ca-nhan-${vietnamDay(now)}.zip`,
  };
}

async function pack(
  attachments: Attachment[],
): Promise<{ files: Record<string, Uint8Array>; leftOut: LeftOut }> {
  const files: Record<string, Uint8Array> = {};
  const leftOut: LeftOut = [];
  let size = 0;
  for (const { name, read } of attachments) {
    if (size >= MAX_FILE_BYTES) {
      leftOut.push({ name, reason: 'size_limit' });
      continue;
    }
    try {
      const bytes = await read();
      files[name] = bytes;
      size += bytes.length;
    } catch (error) {
      if (!isProblem(error, 'integrity_failed')) throw error;
      leftOut.push({ name, reason: 'integrity_failed' });
    }
  }
  return { files, leftOut };
}
