import type { CaseFacts } from '../cases/facts';
import { assetsIn } from '../fields';
import { vietnamDay, type Day } from '../time';
import { RETENTION_YEARS } from './figures';

type RetentionFacts = Pick<CaseFacts, 'transaction' | 'fields'>;

/** How long the law keeps a sealed file. Zero for a certified copy. */
export function retentionYears({ transaction, fields }: RetentionFacts): number {
  if (transaction === 'certified_copy') return RETENTION_YEARS.copy;
  if (transaction === 'certified_signature') return RETENTION_YEARS.signature;
  const keys = fields.map(field => field.key);
  const hasLand = transaction && assetsIn(transaction, keys).some(asset => asset.name === 'land');
  return hasLand ? RETENTION_YEARS.realEstate : RETENTION_YEARS.other;
}

/** The last day on which the law keeps a sealed file, or null if it need not be kept. */
export function retainedUntil(facts: RetentionFacts, notarizedAt: Date): Day | null {
  const years = retentionYears(facts);
  return years === 0 ? null : anniversary(vietnamDay(notarizedAt), years);
}

/** The same day some years on. 29 February becomes 1 March in a common year. */
export function anniversary(day: Day, years: number): Day {
  const date = new Date(`${day}T00:00:00Z`);
  date.setUTCFullYear(date.getUTCFullYear() + years);
  return date.toISOString().slice(0, 10);
}
