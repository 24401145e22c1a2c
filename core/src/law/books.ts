import { z } from 'zod';
import type { CaseType } from '../model';
import type { Wording } from '../wording';
import { BOOK_MARKS } from './figures';

/** The three numbered books, and the book of accepted and refused requests. */
export const Book = z.enum(['notarization', 'copies', 'signatures', 'requests']);
export type Book = z.infer<typeof Book>;
export type NumberedBook = Exclude<Book, 'requests'>;

export const BOOK_NAMES: Record<Book, Wording> = {
  notarization: { vi: 'Sổ công chứng giao dịch điện tử', en: 'Notarization book' },
  copies: { vi: 'Sổ chứng thực bản sao từ bản chính', en: 'Book of certified copies' },
  signatures: { vi: 'Sổ chứng thực chữ ký', en: 'Book of certified signatures' },
  requests: { vi: 'Sổ yêu cầu công chứng, chứng thực', en: 'Request book' },
};

export function bookOf(type: CaseType): NumberedBook {
  if (type === 'copy_certification') return 'copies';
  return type === 'signature_certification' ? 'signatures' : 'notarization';
}

/** `01/2027/CCGDĐT`. Each book counts from 01 in each calendar year. */
export function bookNumber(book: NumberedBook, year: number, sequence: number): string {
  return `${String(sequence).padStart(2, '0')}/${year}/${BOOK_MARKS[book]}`;
}
