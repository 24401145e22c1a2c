import { z } from 'zod';
import { Book } from '../law/books';
import { endpoint } from './endpoint';
import { Day, Done, Id, Instant, lineInput, paged } from './shapes';

const Year = z.coerce.number<number>().int().min(2000).max(2199);
const ByBook = z.object({ book: Book, year: Year });

/** One line of a book. Its texts are in Vietnamese, as the book is kept. */
export const BookLine = z.object({
  sequence: z.int(),
  number: z.string(),
  at: Instant,
  caseId: Id,
  requesters: z.array(z.object({ fullName: z.string().nullable(), idNumber: z.string() })),
  subject: z.string(),
  assets: z.array(z.string()),
  /** Who signed or, in the request book, who took the decision. */
  officer: z.string(),
  feeVnd: z.number().nullable(),
  registryNumber: z.string().nullable(),
  decision: z.enum(['accepted', 'refused']).nullable(),
  notes: z.array(z.string()),
});
export type BookLine = z.infer<typeof BookLine>;

export const readBook = endpoint({
  method: 'GET',
  path: '/books/:book/:year',
  summary: "Read a year of one of the office's legal books, newest line first",
  access: 'staff',
  params: ByBook,
  query: z.object({
    cursor: z
      .string()
      .regex(/^\d{1,9}$/)
      .optional(),
  }),
  reply: paged(BookLine),
});

export const exportBookPdf = endpoint({
  method: 'GET',
  path: '/books/:book/:year/pdf',
  summary: 'Download a year of a book as PDF',
  access: 'staff',
  params: ByBook,
  reply: { file: 'application/pdf' },
  perMinute: 10,
});

export const exportBookSheet = endpoint({
  method: 'GET',
  path: '/books/:book/:year/xlsx',
  summary: 'Download a year of a book as a spreadsheet',
  access: 'staff',
  params: ByBook,
  reply: { file: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
  perMinute: 10,
});

export const HolidayInput = z.object({
  day: z.iso.date('field_day_invalid'),
  name: lineInput(80),
});

export const listHolidays = endpoint({
  method: 'GET',
  path: '/holidays/:year',
  summary: "List the office's days off in a year, which due dates skip",
  access: 'staff',
  params: z.object({ year: Year }),
  reply: z.object({
    holidays: z.array(z.object({ day: Day, name: z.string() })),
    /** False while the year has only the statutory list. */
    edited: z.boolean(),
  }),
});

export const setHoliday = endpoint({
  method: 'POST',
  path: '/holidays',
  summary: 'Add or rename a day off. The due dates of open cases follow',
  access: 'manager',
  body: HolidayInput.refine(({ day }) => Year.safeParse(day.slice(0, 4)).success, {
    path: ['day'],
    message: 'field_day_invalid',
  }),
  reply: Done,
});

export const removeHoliday = endpoint({
  method: 'DELETE',
  path: '/holidays/days/:day',
  summary: 'Make a day off a working day again. The due dates of open cases follow',
  access: 'manager',
  params: z.object({ day: Day }),
  reply: Done,
});
