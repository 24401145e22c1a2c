/** Digits as typed on any keyboard, without the separators that people put between them. */
const withoutSeparators = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s.()\p{Pd}\p{Cf}]/gu, '');

/** A phone number in its stored form, ten digits from 0, or null. */
export function parsePhone(typed: string): string | null {
  const match = /^(?:(?:\+84|0084|84)0?|0)([1-9]\d{8})$/.exec(withoutSeparators(typed));
  return match ? `0${match[1]}` : null;
}

/** A personal ID number of twelve digits, or null. It has no check digit. */
export function parseIdNumber(typed: string): string | null {
  const digits = withoutSeparators(typed);
  return /^\d{12}$/.test(digits) ? digits : null;
}

export function maskIdNumber(idNumber: string): string {
  return idNumber.slice(-4).padStart(idNumber.length, '•');
}

/** A one-time code of this many digits, as typed, or null. */
export function parseCode(typed: string, length: number): string | null {
  const digits = withoutSeparators(typed);
  return digits.length === length && /^\d+$/.test(digits) ? digits : null;
}

/** The code in what was typed, or in a whole text message that was pasted, or null. */
export function pickCode(text: string, length: number): string | null {
  const inMessage = /\p{L}/u.test(text) ? text.match(/\d+/g) : null;
  return parseCode(text, length) ?? inMessage?.find(run => run.length === length) ?? null;
}

/** `0912 345 678`, as people read a number aloud. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{4})(\d{3})(\d{3})$/, '$1 $2 $3');
}
