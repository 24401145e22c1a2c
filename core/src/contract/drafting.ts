import { z } from 'zod';
import { endpoint } from './endpoint';
import { ById, Done, Id } from './shapes';

export const generateDraft = endpoint({
  method: 'POST',
  path: '/cases/:id/draft',
  summary: "Fill the transaction's template, as a new version of the document",
  access: 'clerk',
  params: ById,
  reply: ById,
});

export const forwardCase = endpoint({
  method: 'POST',
  path: '/cases/:id/forward',
  summary: 'Freeze the document and hand the case to a notary for signing',
  access: 'clerk',
  params: ById,
  body: z.object({ notaryId: Id }),
  reply: Done,
});
