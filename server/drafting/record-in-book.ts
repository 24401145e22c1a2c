import type { CaseFacts } from '@notary/core/cases/facts';
import { CASE_TYPE_NAMES, TRANSACTIONS, isCertification } from '@notary/core/cases/transactions';
import type { Office } from '@notary/core/contract/case-view';
import { bookNumber, bookOf, type Book } from '@notary/core/law/books';
import { describeAssets } from '@notary/core/law/describe-assets';
import { feeOf } from '@notary/core/law/fee';
import { isAssistant } from '@notary/core/law/people';
import { vietnamYear } from '@notary/core/time';
import { and, eq, max, sql } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import type { LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { only, type Db, type Tx } from '../platform/database/database';
import { defineEntry } from '../platform/journal/entry';
import { correctedDeed, loadArrangement } from './documents';
import { bookEntries, type BookDetails } from './tables';

export interface BookPlace {
  officeId: string;
  book: Book;
  year: number;
  sequence: number;
}

export interface NextBookNumber extends BookPlace {
  number: string;
}

export interface JournalledLine {
  office: Office;
  place: BookPlace;
  caseId: string;
  at: string;
  line: BookDetails;
}

export const bookLineEntry = defineEntry<JournalledLine>('book line');

/** The row's identity, to which its ciphertext is bound. */
export const entryId = ({ officeId, book, year, sequence }: BookPlace): string =>
  [officeId, book, year, sequence].join('/');

/** Reading a number uses none up: only `recordInBook` does, so the book has no gaps. */
export async function nextBookNumber(
  db: Db,
  { officeId, type }: Pick<LoadedCase, 'officeId' | 'type'>,
  sealedAt: Date,
): Promise<NextBookNumber> {
  const book = bookOf(type);
  const place = await nextPlace(db, officeId, book, sealedAt);
  return { ...place, number: bookNumber(book, place.year, place.sequence) };
}

/** Enters a deed as it is sealed. The primary key refuses a number that is already taken. */
export async function recordInBook(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  seal: { book: NextBookNumber; registryNumber: string; sealedAt: Date },
): Promise<void> {
  const { number, ...place } = seal.book;
  const facts = await loadFacts(tx, theCase);
  const { notaryName, offSite } = only(
    [await loadArrangement(tx, theCase)].filter(a => a !== null),
  );
  const corrected = await correctedDeed(tx, theCase);
  await enter(ctx, tx, place, theCase.id, seal.sealedAt, {
    ...particulars(facts),
    number,
    officer: notaryName,
    feeVnd: feeOf(facts),
    registryNumber: seal.registryNumber,
    decision: null,
    notes: [
      ...(corrected ? [`Sửa đổi, bổ sung văn bản số ${corrected.bookNumber}`] : []),
      ...(offSite ? [`Ký ngoài trụ sở, tại ${offSite.address}. Lý do: ${offSite.reason}`] : []),
    ],
  });
}

/**
 * Enters an acceptance or, with a reason, a refusal in the request book (form TP-CC-35). A case
 * that was returned and is opened again keeps its first acceptance.
 */
export async function recordRequest(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  { actorId, refusal }: { actorId: string; refusal?: string },
): Promise<void> {
  const ofCase = and(eq(bookEntries.caseId, theCase.id), eq(bookEntries.book, 'requests'));
  if (refusal === undefined && (await tx.$count(bookEntries, ofCase)) > 0) return;
  const facts = await loadFacts(tx, theCase);
  const { identity } = await readPerson(ctx, tx, actorId);

  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`requests ${theCase.officeId}`}))`);
  const at = ctx.clock.now();
  const place = await nextPlace(tx, theCase.officeId, 'requests', at);
  await enter(ctx, tx, place, theCase.id, at, {
    ...particulars({
      ...facts,
      // The book is kept for ever, so it names no one who has not joined the request.
      parties: facts.parties.filter(party => party.identity),
      fields: facts.fields.filter(field => field.confirmed),
    }),
    number: String(place.sequence),
    officer: identity?.fullName ?? '',
    feeVnd: null,
    registryNumber: null,
    decision: refusal === undefined ? 'accepted' : 'refused',
    notes: refusal === undefined ? [] : [refusal],
  });
}

function particulars(facts: CaseFacts): Pick<BookDetails, 'requesters' | 'subject' | 'assets'> {
  const { type, transaction, parties, fields } = facts;
  const kind = (transaction ? TRANSACTIONS[transaction].name : CASE_TYPE_NAMES[type]).vi;
  const paper = isCertification(type) && fields.find(field => field.key === 'documentName')?.value;
  return {
    requesters: parties
      .filter(party => !isAssistant(party))
      .map(({ identity, idNumber }) => ({ fullName: identity?.fullName ?? null, idNumber })),
    subject: paper ? `${kind}: ${paper}` : kind,
    assets: describeAssets(facts),
  };
}

async function nextPlace(db: Db, officeId: string, book: Book, at: Date): Promise<BookPlace> {
  const year = vietnamYear(at);
  const { last } = only(
    await db
      .select({ last: max(bookEntries.sequence) })
      .from(bookEntries)
      .where(
        and(
          eq(bookEntries.officeId, officeId),
          eq(bookEntries.book, book),
          eq(bookEntries.year, year),
        ),
      ),
  );
  return { officeId, book, year, sequence: (last ?? 0) + 1 };
}

export async function enter(
  ctx: Context,
  tx: Tx,
  place: BookPlace,
  caseId: string,
  at: Date,
  line: BookDetails,
): Promise<void> {
  const key = await ctx.keys.open(tx, place.officeId);
  const details = key.encrypt(bookEntries.details, entryId(place), line);
  await tx.insert(bookEntries).values({ ...place, caseId, at, details });
  const office = only(await tx.select().from(offices).where(eq(offices.id, place.officeId)));
  await ctx.journal.record(tx, bookLineEntry, {
    office,
    place,
    caseId,
    at: at.toISOString(),
    line,
  });
}
