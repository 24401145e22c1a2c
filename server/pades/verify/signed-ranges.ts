import { PdfString } from '@libpdf/core';
import type { Field, PdfView } from './pdf-view';

/** A filled signature field, none of which is believed yet. */
export interface ClaimedSignature {
  slot: string;
  format: string | null;
  isTimestamp: boolean;
  claimedTime: Date | null;
  value: Uint8Array;
  /** Null unless the signature covers a whole revision, but for its own value. */
  covered: { parts: Buffer[]; end: number } | null;
}

const PDF_DATE = /^(?:D:)?(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?:([+-]\d\d)'?(\d\d)?)?/;

/** In the order of signing. */
export function claimedSignatures(pdf: Buffer, view: PdfView): ClaimedSignature[] {
  return view.fields
    .filter(field => field.isSignature && field.value)
    .map(field => readClaim(pdf, view, field))
    .sort((a, b) => (a.covered?.end ?? 0) - (b.covered?.end ?? 0));
}

export function signedLength(view: PdfView, field: Field): number {
  const [, , start = NaN, length = NaN] = view.numbers(field.value, 'ByteRange');
  return start + length;
}

export function endsRevision(bytes: Buffer): boolean {
  return /%%EOF[\0\s]*$/.test(bytes.subarray(-1024).toString('latin1'));
}

function readClaim(pdf: Buffer, view: PdfView, field: Field): ClaimedSignature {
  const format = view.text(field.value, 'SubFilter');
  const contents = view.get(field.value, 'Contents');
  const range = view.numbers(field.value, 'ByteRange');
  const [first, gapStart = 0, gapEnd = 0] = range;
  const end = signedLength(view, field);
  const isInOrder =
    range.length === 4 &&
    range.every(Number.isSafeInteger) &&
    first === 0 &&
    gapStart > 0 &&
    gapStart < gapEnd &&
    gapEnd < end &&
    end <= pdf.length;
  const gap = isInOrder ? pdf.toString('latin1', gapStart, gapEnd) : '';
  const isOnlyAValue = /^<[\da-f\s]+>$/i.test(gap);
  const inGap = Buffer.from(gap.replace(/[<>\s]/g, ''), 'hex');
  const value = contents instanceof PdfString ? contents.bytes : new Uint8Array();
  // The parser decrypts the value of an encrypted file, although a signature's never is.
  const isOwnValue = view.isEncrypted || inGap.equals(value);
  const isSound = isOnlyAValue && isOwnValue && endsRevision(pdf.subarray(0, end));
  return {
    slot: field.name,
    format,
    isTimestamp: format === 'ETSI.RFC3161',
    claimedTime: parseDate(view.text(field.value, 'M') ?? ''),
    value: isSound ? inGap : value,
    covered: isSound
      ? { parts: [pdf.subarray(0, gapStart), pdf.subarray(gapEnd, end)], end }
      : null,
  };
}

function parseDate(text: string): Date | null {
  const [, year, month, day, hour, minute, second, zone = '+00', zoneMinutes = '00'] =
    PDF_DATE.exec(text) ?? [];
  const date = new Date(
    `${year}-${month}-${day}T${hour}:${minute}:${second}${zone}:${zoneMinutes}`,
  );
  return Number.isNaN(date.getTime()) ? null : date;
}
