import { z } from 'zod';
import { parseAsset } from '../formats/assets';
import { Severity, Transaction } from '../model';
import { Wording } from '../wording';
import { endpoint } from './endpoint';
import { ById, Day, Done, Id, IdNumberInput, Instant, lineInput, textInput } from './shapes';

export const RiskRule = z.enum([
  'official_block',
  'caution',
  'earlier_sale',
  'not_last_owner',
  'not_title_owner',
  'earlier_mortgage',
  'signing_elsewhere',
  'open_case',
  'earlier_power',
  'lone_seller',
  'quick_resale',
  'low_price',
  'same_page',
  'earlier_deed',
  'person_hit',
  'keyword_hit',
  'id_birth_year',
]);
export type RiskRule = z.infer<typeof RiskRule>;

/** All that may be told of a case in another office. */
export const MatchedCase = z.object({
  officeName: z.string(),
  /** When it was notarized or, until then, submitted. */
  on: Day,
  transaction: Transaction.nullable(),
  registryNumber: z.string().nullable(),
});
export type MatchedCase = z.infer<typeof MatchedCase>;

export const Justification = z.object({ text: z.string(), authorName: z.string(), at: Instant });
export type Justification = z.infer<typeof Justification>;

export const RiskWarning = z.object({
  id: Id,
  /** Null in a search that belongs to no case. Such warnings are not kept. */
  caseId: Id.nullable(),
  rule: RiskRule,
  severity: Severity,
  /** The English of `wording`. */
  reason: z.string(),
  wording: Wording,
  /** Only for a case of the caller's own office. */
  matchedCaseId: Id.nullable(),
  matchedCase: MatchedCase.nullable(),
  matchedEntryId: Id.nullable(),
  justification: Justification.nullable(),
});
export type RiskWarning = z.infer<typeof RiskWarning>;

export const AssetInput = lineInput().refine(text => parseAsset(text) !== null, 'asset_invalid');

export const SearchTerms = z.object({
  partyIds: z.array(IdNumberInput).max(20).default([]),
  assetIds: z.array(AssetInput).max(20).default([]),
  keywords: z.array(lineInput()).max(10).default([]),
});
export type SearchTerms = z.infer<typeof SearchTerms>;

export const searchRisk = endpoint({
  method: 'POST',
  path: '/risk/search',
  summary: 'Search earlier cases and the blocked list. With `caseId`, run the check of that case',
  access: 'clerk',
  body: SearchTerms.extend({ caseId: Id.optional() }),
  reply: z.array(RiskWarning),
});

export const Searched = z.object({
  people: z.array(z.object({ idNumber: z.string(), fullName: z.string().nullable() })),
  assets: z.array(z.string()),
  pageCount: z.int(),
  /** What the clerk added to the case's own parties and assets. A recheck searches it again. */
  terms: z.object({
    partyIds: z.array(z.string()),
    assetIds: z.array(z.string()),
    keywords: z.array(z.string()),
  }),
});
export type Searched = z.infer<typeof Searched>;

export const RiskReport = z.object({
  /** Null until the check first runs. It is outdated once parties, assets or pages change. */
  check: z.object({ at: Instant, outdated: z.boolean(), searched: Searched }).nullable(),
  warnings: z.array(RiskWarning),
});
export type RiskReport = z.infer<typeof RiskReport>;

export const getRiskReport = endpoint({
  method: 'GET',
  path: '/cases/:id/risk',
  summary: "Read a case's warnings, with what the last check searched and when",
  access: 'staff',
  params: ById,
  reply: RiskReport,
});

export const justifyWarning = endpoint({
  method: 'POST',
  path: '/risk-warnings/:id/justify',
  summary: 'Record why the case may continue despite a warning',
  access: 'clerk',
  params: ById,
  body: z.object({ justification: textInput() }),
  reply: Done,
});
