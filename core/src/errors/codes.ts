import { accountsErrors } from './accounts';
import { casesErrors } from './cases';
import { draftingErrors } from './drafting';
import { generalErrors } from './general';
import { identityErrors } from './identity';
import { imagesErrors } from './images';
import { integrityErrors } from './integrity';
import { officesErrors } from './offices';
import { privacyErrors } from './privacy';
import { recognitionErrors } from './recognition';
import { riskErrors } from './risk';
import { signingErrors } from './signing';
import { syncErrors } from './sync';

/** The closed set of error codes. A code picks the HTTP status and the text in both languages. */
export const ERRORS = {
  ...generalErrors,
  ...accountsErrors,
  ...identityErrors,
  ...casesErrors,
  ...imagesErrors,
  ...recognitionErrors,
  ...draftingErrors,
  ...riskErrors,
  ...signingErrors,
  ...integrityErrors,
  ...officesErrors,
  ...syncErrors,
  ...privacyErrors,
};

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}
