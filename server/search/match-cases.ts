import { cleanLine } from '@notary/core/formats/text';
import { and, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { bookSequence, cases, registrySequence } from '../cases/tables';
import type { Context } from '../platform/context';
import { narrowCases } from './narrow-cases';
import { caseIndex } from './tables';
import { holdsText } from './tokens';

const REGISTRY_NUMBER = /^([^/]+\/\d{4})\/(\d{1,6})$/;
const BOOK_NUMBER = /^(\d{1,6})\/(\d{4})(?:\/\p{L}.*)?$/u;
const SEQUENCE = /^\d{1,6}$/;

/**
 * A condition on `cases`: those of these offices that a typed text finds by number, ID number,
 * asset, whole name or words. The caller adds who may see them.
 */
export async function matchingCases(
  ctx: Context,
  offices: string | readonly string[],
  text: string,
): Promise<SQL> {
  const officeIds = [offices].flat();
  const typed = cleanLine(text).replace(/ ?\/ ?/g, '/');
  const [, office, sequence] = REGISTRY_NUMBER.exec(typed) ?? [];
  if (office && sequence) {
    return eq(cases.registryNumber, `${office.toUpperCase()}/${sequence.padStart(6, '0')}`);
  }

  const held = or(...officeIds.map(officeId => holdsText(ctx, caseIndex.terms, officeId, text)));
  const [byTerms] = await narrowCases(ctx.db, held ? [held] : []);
  const ids = await numbered(ctx, officeIds, typed);
  return or(byTerms, ids.length > 0 ? inArray(cases.id, ids) : undefined) ?? sql`false`;
}

/** The cases that a bare sequence, or a book number such as `17/2027`, may mean. */
async function numbered({ db }: Context, officeIds: string[], typed: string): Promise<string[]> {
  const [, number, year] = BOOK_NUMBER.exec(typed) ?? [];
  if (!number && !SEQUENCE.test(typed)) return [];
  const bearing = number
    ? and(
        eq(bookSequence(cases.bookNumber), String(Number(number))),
        like(cases.bookNumber, `%/${year}/%`),
      )
    : eq(registrySequence(cases.registryNumber), typed.padStart(6, '0'));
  const rows = await db
    .select({ id: cases.id })
    .from(cases)
    .where(and(inArray(cases.officeId, officeIds), bearing));
  return rows.map(row => row.id);
}
