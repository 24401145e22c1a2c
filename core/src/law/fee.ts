import type { CaseFacts } from '../cases/facts';
import { isCertification } from '../cases/transactions';
import type { TermKey } from '../fields/catalogue';
import { COPY_FEE, FLAT_FEES, RENT_SCALE, VALUE_SCALE, type FeeScale } from './figures';

type FeeFacts = Pick<CaseFacts, 'type' | 'transaction' | 'fields' | 'pageCount' | 'corrects'>;

/** The fee in đồng, or null while a value that it depends on is missing or unconfirmed. */
export function feeOf(facts: FeeFacts): number | null {
  const value = valueOf(facts);
  const { corrects } = facts;
  if (!corrects || isCertification(facts.type)) return feeOn(facts, value);
  if (corrects.valueVnd === null) return FLAT_FEES.other;
  if (value === null) return null;
  // The original's value has been charged, so the scale applies to an increase alone.
  return value > corrects.valueVnd ? feeOn(facts, value - corrects.valueVnd) : FLAT_FEES.other;
}

function feeOn(facts: FeeFacts, value: number | null): number | null {
  switch (facts.transaction) {
    case null:
      return null;
    case 'land_sale':
    case 'vehicle_sale':
    case 'gift':
    case 'mortgage':
      return value === null ? null : feeOnScale(VALUE_SCALE, value);
    case 'lease':
      return value === null ? null : feeOnScale(RENT_SCALE, value);
    case 'power_of_attorney':
      return FLAT_FEES.powerOfAttorney;
    case 'declaration':
      return FLAT_FEES.other;
    case 'certified_signature':
      return FLAT_FEES.signature;
    case 'certified_copy':
      return copyFee(facts.pageCount);
  }
}

/** The transaction's value in đồng: its price, the gift's value, the loan or the total rent. */
export function valueOf({
  transaction,
  fields,
}: Pick<FeeFacts, 'transaction' | 'fields'>): number | null {
  const amount = (key: TermKey): number =>
    Number(fields.find(field => field.key === key && field.confirmed)?.value);
  const known = (value: number): number | null => (value > 0 ? value : null);
  switch (transaction) {
    case 'land_sale':
    case 'vehicle_sale':
      return known(amount('priceVnd'));
    case 'gift':
      return known(amount('valueVnd'));
    case 'mortgage':
      return known(amount('loanVnd'));
    case 'lease':
      return known(amount('monthlyRentVnd') * amount('termMonths'));
    default:
      return null;
  }
}

export function feeOnScale({ bands, cap }: FeeScale, value: number): number {
  const { base = cap, over = 0, basisPoints = 0 } = bands.find(band => value <= band.upTo) ?? {};
  return Math.min(cap, base + Math.round(((value - over) * basisPoints) / 10_000));
}

function copyFee(pages: number): number {
  const { firstPages, firstEach, laterEach, cap } = COPY_FEE;
  const first = Math.min(pages, firstPages);
  return Math.min(cap, first * firstEach + (pages - first) * laterEach);
}
