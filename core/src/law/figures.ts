import type { Day } from '../time';

// Every figure that the law sets is here. docs/legal-rules.md says how far each is confirmed.

/** The fee for a value of at most `upTo`: `base`, plus basis points of the part above `over`. */
export interface FeeBand {
  upTo: number;
  base: number;
  over?: number;
  basisPoints?: number;
}

export interface FeeScale {
  bands: readonly FeeBand[];
  cap: number;
}

const MILLION = 1e6;
const BILLION = 1e9;

/** Circular 257/2016, article 4(2): sales, gifts and mortgages. */
export const VALUE_SCALE: FeeScale = {
  cap: 70 * MILLION,
  bands: [
    { upTo: 50 * MILLION - 1, base: 50_000 },
    { upTo: 100 * MILLION, base: 100_000 },
    { upTo: BILLION, base: 0, basisPoints: 10 },
    { upTo: 3 * BILLION, base: 1_000_000, over: BILLION, basisPoints: 6 },
    { upTo: 5 * BILLION, base: 2_200_000, over: 3 * BILLION, basisPoints: 5 },
    { upTo: 10 * BILLION, base: 3_200_000, over: 5 * BILLION, basisPoints: 4 },
    { upTo: 100 * BILLION, base: 5_200_000, over: 10 * BILLION, basisPoints: 3 },
    { upTo: Infinity, base: 32_200_000, over: 100 * BILLION, basisPoints: 2 },
  ],
};

/** The same article: leases, on the total rent. */
export const RENT_SCALE: FeeScale = {
  cap: 8 * MILLION,
  bands: [
    { upTo: 50 * MILLION - 1, base: 40_000 },
    { upTo: 100 * MILLION, base: 80_000 },
    { upTo: BILLION, base: 0, basisPoints: 8 },
    { upTo: 3 * BILLION, base: 800_000, over: BILLION, basisPoints: 6 },
    { upTo: 5 * BILLION, base: 2_000_000, over: 3 * BILLION, basisPoints: 5 },
    { upTo: 10 * BILLION, base: 3_000_000, over: 5 * BILLION, basisPoints: 4 },
    { upTo: Infinity, base: 5_000_000, over: 10 * BILLION, basisPoints: 3 },
  ],
};

/** Circulars 257/2016 and 226/2016. */
export const FLAT_FEES = { powerOfAttorney: 50_000, other: 40_000, signature: 10_000 };
export const COPY_FEE = { firstPages: 2, firstEach: 2000, laterEach: 1000, cap: 200_000 };

/** Law on Notarization, article 45. */
export const WORKING_DAYS = { ordinary: 2, complex: 10 };

/** Decree 23/2015, article 7: a request after this time is due the next working day. */
export const CERTIFICATION_CUTOFF = '15:00:00';

/** Law on Notarization, article 68(2); Decree 23/2015, article 14. */
export const RETENTION_YEARS = { realEstate: 30, other: 10, signature: 2, copy: 0 };

/** Civil Code, article 20. */
export const AGE_OF_MAJORITY = 18;

/** Circular 05/2025, article 20; Decree 23/2015, article 13. */
export const BOOK_MARKS = { notarization: 'CCGDĐT', copies: 'SCT/BS', signatures: 'SCT/CK,ĐC' };

/** Sunday and Saturday. */
export const WEEKEND = [0, 6];

export interface Holiday {
  day: Day;
  name: string;
}

/** Labour Code, article 112: the holidays with a fixed date, as `MM-DD`. */
export const FIXED_HOLIDAYS = {
  '01-01': 'Tết Dương lịch',
  '04-30': 'Ngày Chiến thắng',
  '05-01': 'Ngày Quốc tế lao động',
  '09-02': 'Quốc khánh',
};

/** The first day of Tết and the 10th of the third lunar month, by the Vietnamese calendar. */
export const LUNAR_HOLIDAYS: Record<number, { tet: Day; hungKings: Day }> = {
  2026: { tet: '2026-02-17', hungKings: '2026-04-26' },
  2027: { tet: '2027-02-06', hungKings: '2027-04-16' },
  2028: { tet: '2028-01-26', hungKings: '2028-04-04' },
};
