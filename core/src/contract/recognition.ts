import { z } from 'zod';
import { cleanText } from '../formats/text';
import { MAX_PAGES } from '../photos';
import { endpoint } from './endpoint';
import { ById, Done, Id } from './shapes';

export const recognizePages = endpoint({
  method: 'POST',
  path: '/ocr',
  summary: "Read pages of one case in review, and fill in the case's fields",
  access: 'clerk',
  body: z.object({ pageRefs: z.array(Id).min(1).max(MAX_PAGES) }),
  reply: z.array(z.object({ key: z.string(), value: z.string(), confidence: z.number() })),
  perMinute: 60,
});

export const PageProgress = z.object({
  pageId: Id,
  state: z.enum(['waiting', 'read', 'failed']),
  kind: z.string().nullable(),
  /** The clockwise turn, in degrees, that sets the page upright. */
  turn: z.int(),
});
export type PageProgress = z.infer<typeof PageProgress>;

export const getRecognition = endpoint({
  method: 'GET',
  path: '/cases/:id/recognition',
  summary: 'Tell how far the reading of each page has come',
  access: 'staff',
  params: ById,
  reply: z.array(PageProgress),
});

export const FieldEdit = z.object({
  key: z.string().max(60),
  /** Empty removes the field. The unchanged value confirms it. */
  value: z.string().overwrite(cleanText).max(10_000, 'too_long'),
  /** The value that the editor saw. If it has changed since, the edit is refused as stale. */
  was: z.string().max(10_000).optional(),
});
export type FieldEdit = z.infer<typeof FieldEdit>;

export const editFields = endpoint({
  method: 'PATCH',
  path: '/cases/:id/fields',
  summary: 'Correct, confirm, add or remove fields',
  access: 'clerk',
  params: ById,
  body: z.object({ fields: z.array(FieldEdit).min(1).max(100) }),
  reply: Done,
});

export const getFieldStrip = endpoint({
  method: 'GET',
  path: '/cases/:id/fields/:partId/strip',
  summary: 'Download the part of the page that a field was read from',
  access: 'staff',
  params: ById.extend({ partId: Id }),
  reply: { file: 'image/jpeg' },
});

export const getCardPortrait = endpoint({
  method: 'GET',
  path: '/cases/:id/parties/:partId/portrait',
  summary: "Download the portrait on a party's ID card",
  access: 'notary',
  params: ById.extend({ partId: Id }),
  reply: { file: 'image/jpeg' },
});
