import { cleanLine } from '@notary/core/formats/text';
import { eq, like, or, sql, type SQL } from 'drizzle-orm';
import { cases } from '../cases/tables';
import type { Context } from '../platform/context';
import { caseIndex } from './tables';
import { holdsText } from './tokens';

const REGISTRY_NUMBER = /^([^/]+\/\d{4})\/(\d{1,6})$/;
const BOOK_NUMBER = /^(\d{1,6})\/(\d{4})(?:\/\p{L}.*)?$/u;
const SEQUENCE = /^\d{1,6}$/;

/**
 * A condition on `cases`: those that a typed text finds by number, ID number, asset, whole name or
 * words. Tokens are keyed per office, so only numbers are found outside `officeIds`.
 */
export function matchingCases(
  ctx: Context,
  officeIds: string | readonly string[] | null,
  text: string,
): SQL {
  const typed = cleanLine(text).replace(/ ?\/ ?/g, '/');
  const [, office, sequence] = REGISTRY_NUMBER.exec(typed) ?? [];
  if (office && sequence) {
    return eq(cases.registryNumber, `${office.toUpperCase()}/${sequence.padStart(6, '0')}`);
  }

  const offices = [officeIds ?? []].flat();
  const held = or(...offices.map(officeId => holdsText(ctx, caseIndex.terms, officeId, text)));
  const byTerms = sql`${cases.id} in (select ${caseIndex.caseId} from ${caseIndex} where ${held ?? sql`false`})`;
  const byNumber = numbered(typed);
  return byNumber ? sql`(${byNumber} or ${byTerms})` : byTerms;
}

function numbered(typed: string): SQL | null {
  if (SEQUENCE.test(typed)) return like(cases.registryNumber, `%/${typed.padStart(6, '0')}`);
  const [, number, year] = BOOK_NUMBER.exec(typed) ?? [];
  return number ? sql`${cases.bookNumber} ~ ${`^0*${Number(number)}/${year}`}` : null;
}
