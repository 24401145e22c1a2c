import type { recognizePages } from '@notary/core/contract/recognition';
import type { Reply } from '@notary/core/contract/endpoint';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { mergePages } from '@notary/core/recognition/merge-pages';
import { inArray, or } from 'drizzle-orm';
import { lockCaseFor, type LoadedCase } from '../cases/load-case';
import { loadFields } from '../cases/load-facts';
import { noteContentChange } from '../cases/note-change';
import { recordEvent } from '../cases/record-event';
import { pages } from '../cases/tables';
import type { Context } from '../platform/context';
import { found, type Db, type Tx } from '../platform/database/database';
import { loadReadings } from './load-readings';
import { queuePageReading } from './queue-page-reading';
import { readPage } from './read-page';
import { differs, storeFields } from './store-fields';

/**
 * Pages are read from the moment of submission, so this mostly only joins their readings. Any of
 * those asked for that is still waiting, or failed, is read now. It returns the case's fields.
 */
export async function recognizeCase(
  ctx: Context,
  actor: Actor,
  pageRefs: string[],
): Promise<Reply<typeof recognizePages>> {
  const { caseId, fileRefs } = await findPages(ctx.db, pageRefs);
  await ctx.db.transaction(async tx => {
    await lockCaseFor(ctx, tx, actor, caseId, 'recognize');
    await queuePageReading(ctx, tx, caseId);
  });
  for (const fileRef of fileRefs) await readPage(ctx, fileRef);

  // Not `commit`: a rerun is harmless, and no copy of the fields should be kept outside the case.
  return ctx.db.transaction(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'recognize');
    if (await applyReadings(tx, theCase)) await noteContentChange(ctx, tx, caseId);
    await recordEvent(ctx, tx, theCase, { kind: 'recognized', actorId: actor.id });
    return (await loadFields(tx, theCase)).filter(field => field.value !== '');
  });
}

/** A page is named by its `fileRef` or its id. All must belong to one case. */
async function findPages(db: Db, refs: string[]): Promise<{ caseId: string; fileRefs: string[] }> {
  const rows = await db
    .select()
    .from(pages)
    .where(or(inArray(pages.fileRef, refs), inArray(pages.id, refs)));
  const { caseId } = found(rows);
  const known = rows.filter(row => row.caseId === caseId).flatMap(row => [row.id, row.fileRef]);
  if (!refs.every(ref => known.includes(ref))) throw new Problem('not_found');
  return { caseId, fileRefs: rows.map(row => row.fileRef) };
}

/** What a person typed, confirmed or removed stays as it is. Tells whether anything changed. */
async function applyReadings(tx: Tx, theCase: LoadedCase): Promise<boolean> {
  const verified = theCase.parties.flatMap(party =>
    party.verification === 'verified' && party.identity ? party.identity : [],
  );
  const before = new Map((await loadFields(tx, theCase)).map(field => [field.key, field]));
  const unedited = [...before.values()].filter(field => field.editedBy === null);
  const read = mergePages(await loadReadings(tx, theCase), verified, [...before.values()])
    .filter(({ key }) => !before.get(key)?.editedBy)
    .map(field => ({ ...field, id: before.get(field.key)?.id, editedBy: null }));

  await storeFields(
    tx,
    theCase,
    read,
    unedited.map(field => field.key),
  );
  return (
    read.length !== unedited.length || read.some(field => differs(before.get(field.key), field))
  );
}
