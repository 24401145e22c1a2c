import type { Transaction } from '../model';
import type { TermKey } from './catalogue';

export type AssetGroup = 'land' | 'vehicle';

export interface TransactionNeeds {
  /** The kinds of asset that the deed describes. */
  assets: readonly AssetGroup[];
  assetRequired: boolean;
  required: readonly TermKey[];
  optional: readonly TermKey[];
}

export const ASSET_FIELDS_REQUIRED: Record<AssetGroup, readonly string[]> = {
  land: ['serial', 'parcel', 'sheet', 'areaM2', 'address'],
  vehicle: ['kind', 'plate', 'brand', 'chassis', 'engine'],
};

const EITHER = ['land', 'vehicle'] as const;
const OF_A_DISPOSAL = ['costsPaidBy', 'maritalStatement', 'furtherTerms'] as const;

const sale = (asset: AssetGroup): TransactionNeeds => ({
  assets: [asset],
  assetRequired: true,
  required: ['priceVnd'],
  optional: ['paymentTerms', 'handoverOn', ...OF_A_DISPOSAL],
});

export const NEEDS: Record<Transaction, TransactionNeeds> = {
  land_sale: sale('land'),
  vehicle_sale: sale('vehicle'),
  gift: {
    assets: EITHER,
    assetRequired: true,
    required: ['valueVnd'],
    optional: ['handoverOn', ...OF_A_DISPOSAL],
  },
  mortgage: {
    assets: EITHER,
    assetRequired: true,
    required: ['loanVnd', 'valueVnd', 'termMonths'],
    optional: ['paymentTerms', ...OF_A_DISPOSAL],
  },
  lease: {
    assets: EITHER,
    assetRequired: true,
    required: ['monthlyRentVnd', 'termMonths', 'purpose'],
    optional: ['depositVnd', 'handoverOn', 'paymentTerms', 'costsPaidBy', 'furtherTerms'],
  },
  power_of_attorney: {
    assets: EITHER,
    assetRequired: false,
    required: ['scope', 'termMonths'],
    optional: ['furtherTerms'],
  },
  declaration: {
    assets: EITHER,
    assetRequired: false,
    required: ['statement'],
    optional: ['purpose', 'furtherTerms'],
  },
  certified_copy: {
    assets: [],
    assetRequired: false,
    required: ['documentName', 'originalState'],
    optional: [],
  },
  certified_signature: {
    assets: [],
    assetRequired: false,
    required: ['documentName', 'documentNature'],
    optional: [],
  },
};
