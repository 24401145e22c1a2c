import { z } from 'zod';
import { ERRORS, isErrorCode, type ErrorCode } from './errors/codes';
import { fillWording, WordingValues, type Language, type Wording } from './wording';

/** An error reply, as RFC 9457 describes. */
export const ProblemDocument = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.string(),
  values: WordingValues.optional(),
  retryAt: z.iso.datetime().optional(),
  fields: z.array(z.object({ path: z.string(), code: z.string() })).optional(),
});
export type ProblemDocument = z.infer<typeof ProblemDocument>;

/** None of this may hold personal data: it goes into replies and logs. */
export type ProblemDetails = Pick<ProblemDocument, 'values' | 'retryAt' | 'fields'>;

/** The one error that the product throws on purpose, on the server and in the app. */
export class Problem extends Error {
  override readonly name = 'Problem';

  constructor(
    readonly code: ErrorCode,
    readonly details: ProblemDetails = {},
    options?: ErrorOptions,
  ) {
    super(`${code}: ${wordingOf(code, details.values).en}`, options);
  }

  get status(): number {
    return ERRORS[this.code].status;
  }

  get wording(): Wording {
    return wordingOf(this.code, this.details.values);
  }

  toDocument(language: Language): ProblemDocument {
    const { code, status, details } = this;
    return { type: `urn:notary:${code}`, title: this.wording[language], status, code, ...details };
  }

  static fromDocument(body: unknown): Problem {
    const { data } = ProblemDocument.safeParse(body);
    if (!data || !isErrorCode(data.code)) return new Problem('bad_reply');
    const { values, retryAt, fields } = data;
    return new Problem(data.code, { values, retryAt, fields });
  }

  /** Input schemas carry an error code as their message, so a form and the server say the same. */
  static fromIssues(issues: readonly z.core.$ZodIssue[]): Problem {
    const fields = issues.map(({ path, message }) => ({
      path: path.join('.'),
      code: isErrorCode(message) ? message : ('invalid_request' as const),
    }));
    return new Problem(fields[0]?.code ?? 'invalid_request', { fields });
  }
}

export function wordingOf(code: ErrorCode, values?: WordingValues): Wording {
  return fillWording(ERRORS[code], values);
}

export function isProblem(error: unknown, code?: ErrorCode): error is Problem {
  return error instanceof Problem && (code === undefined || error.code === code);
}
