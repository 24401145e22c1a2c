import { eq, gt } from 'drizzle-orm';
import { loadCase } from '../../cases/load-case';
import { loadFacts } from '../../cases/load-facts';
import { caseEventHeads, caseEvents, cases } from '../../cases/tables';
import { bookEntries, documents } from '../../drafting/tables';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { checkingRoots } from '../../signing/authority';
import { findRounds } from '../../signing/load-round';
import { readRound } from '../../signing/read-document';
import { seals } from '../../signing/tables';
import { erasureProof } from '../record-erasure';
import { lossProof } from '../record-loss';
import { ledgerEntries, lostCases, tombstones } from '../tables';
import { attempt } from './attempt';
import { chainProblems, statusProblems } from './audit-chain';
import { contentProblems } from './audit-contents';
import { deedProblems, registryProblems } from './audit-deed';
import { signingProblems } from './audit-signing';
import type { CaseRecords } from './case-records';
import { inPages, those, type AuditFault, type Faults } from './fault';

const NAMES_A_CASE = [
  cases.id,
  caseEvents.caseId,
  caseEventHeads.caseId,
  seals.caseId,
  ledgerEntries.caseId,
  bookEntries.caseId,
];

/** Visits every case that any table still names, so that its removal from the others shows. */
export async function* auditCases(ctx: Context, db: Db): Faults {
  const roots = (await attempt(() => checkingRoots(ctx, db))) ?? [];
  const ids = inPages<string>((last, limit) => nextCaseIds(db, last, limit));
  for await (const page of ids) {
    for (const id of page) yield* await auditCase(ctx, db, await loadRecords(db, id), roots);
  }
}

async function auditCase(
  ctx: Context,
  db: Db,
  records: CaseRecords,
  roots: Buffer[],
): Promise<AuditFault[]> {
  const { id, tombstone } = records;
  const of = (check: AuditFault['check'], problems: string[]): AuditFault[] =>
    problems.map(problem => ({ check, subject: `case ${id}`, problem }));
  // A restore has named this case to the operator. Its numbers and ledger entry are still checked.
  const isLost = records.loss?.proof === lossProof(ctx, id);
  if (isLost && records.events.length === 0) return [];
  const lasting = [
    ...of('events', chainProblems(ctx, records)),
    ...of('deeds', isLost ? [] : registryProblems(records)),
  ];
  if (tombstone) {
    const isForged = tombstone.proof !== erasureProof(ctx, tombstone);
    return [...lasting, ...of('events', those([[isForged, 'has a forged tombstone']]))];
  }

  const theCase = await attempt(() => loadCase(ctx, db, id));
  const facts = theCase && (await attempt(() => loadFacts(db, theCase)));
  if (!theCase || !facts) {
    return [...lasting, ...of('events', ['is missing or undecryptable, and was not erased'])];
  }
  const faults = [...lasting, ...of('events', statusProblems(theCase, records))];
  let deed = null;
  const rounds = await findRounds(db, eq(documents.caseId, id));
  for (const round of rounds) {
    const pdf = await attempt(() => readRound(ctx, db, round));
    if (!pdf) faults.push(...of('files', [`document ${round.document.id} fails its hash`]));
    if (round.document.state === 'final') deed = { ...round, pdf };
  }
  if (isLost) return faults;
  faults.push(...of('contents', await contentProblems(ctx, db, theCase, facts)));
  faults.push(...of('deeds', await signingProblems(db, theCase, records, rounds)));
  return [...faults, ...of('deeds', await deedProblems(ctx, theCase, records, deed, roots))];
}

async function nextCaseIds(db: Db, last: string | undefined, limit: number): Promise<string[]> {
  const ids = new Set<string>();
  for (const id of NAMES_A_CASE) {
    const rows = await db
      .selectDistinct({ id })
      .from(id.table)
      .where(last ? gt(id, last) : undefined)
      .orderBy(id)
      .limit(limit);
    for (const row of rows) ids.add(row.id);
  }
  return [...ids].sort().slice(0, limit);
}

async function loadRecords(db: Db, id: string): Promise<CaseRecords> {
  const [head] = await db.select().from(caseEventHeads).where(eq(caseEventHeads.caseId, id));
  const [tombstone] = await db.select().from(tombstones).where(eq(tombstones.caseId, id));
  const [loss] = await db.select().from(lostCases).where(eq(lostCases.caseId, id));
  const [seal] = await db.select().from(seals).where(eq(seals.caseId, id));
  const [entry] = await db.select().from(ledgerEntries).where(eq(ledgerEntries.caseId, id));
  const bookLines = await db.select().from(bookEntries).where(eq(bookEntries.caseId, id));
  const events = await db
    .select()
    .from(caseEvents)
    .where(eq(caseEvents.caseId, id))
    .orderBy(caseEvents.sequence);
  return { id, events, head, tombstone, loss, seal, entry, bookLines };
}
