import { z } from 'zod';
import { Severity } from '../model';
import { endpoint } from './endpoint';
import { ById, Done, Id, IdNumberInput, lineInput, textInput } from './shapes';

export const RiskWarning = z.object({
  id: Id,
  severity: Severity,
  reason: z.string(),
  matchedCaseId: Id.nullable(),
});
export type RiskWarning = z.infer<typeof RiskWarning>;

export const searchRisk = endpoint({
  method: 'POST',
  path: '/risk/search',
  summary: 'Search earlier cases and the blocked list. With `caseId`, run the check of that case',
  access: 'clerk',
  body: z.object({
    caseId: Id.optional(),
    partyIds: z.array(IdNumberInput).max(20).default([]),
    assetIds: z.array(lineInput()).max(20).default([]),
    keywords: z.array(lineInput()).max(10).default([]),
  }),
  reply: z.array(RiskWarning),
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
