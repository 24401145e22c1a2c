import { z } from 'zod';
import type { ErrorCode } from '../errors/codes';
import { parseIdNumber, parsePhone } from '../formats/person';
import { cleanLine, cleanText } from '../formats/text';

export const Id = z.uuid().toLowerCase();
export const ById = z.object({ id: Id });
export const Instant = z.iso.datetime();
export const Day = z.iso.date();
export const Sha256 = z.string().regex(/^[0-9a-f]{64}$/);

/** The reply of a command that has nothing to tell. Clients read the resource again. */
export const Done = z.object({});
export type Done = z.infer<typeof Done>;

/** Text as people type it, read by `parse` into its stored form or refused with `code`. */
export function typed<T>(parse: (text: string) => T | null, code: ErrorCode): z.ZodType<T, string> {
  return z
    .string(code)
    .max(200, code)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) context.addIssue({ code: 'custom', message: code });
      return value ?? z.NEVER;
    });
}

export const PhoneInput = typed(parsePhone, 'phone_invalid');
export const IdNumberInput = typed(parseIdNumber, 'id_number_invalid');

const cleaned = (clean: (text: string) => string, maxLength: number): z.ZodString =>
  z.string('required').overwrite(clean).min(1, 'required').max(maxLength, 'too_long');

export const lineInput = (maxLength = 200): z.ZodString => cleaned(cleanLine, maxLength);
export const textInput = (maxLength = 2000): z.ZodString => cleaned(cleanText, maxLength);

export const PAGE_SIZE = 20;
export const Paging = z.object({ cursor: z.string().max(200).optional() });

export interface Paged<T> {
  items: T[];
  nextCursor: string | null;
}

export function paged<T>(item: z.ZodType<T>): z.ZodType<Paged<T>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
