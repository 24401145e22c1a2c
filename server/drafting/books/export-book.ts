import type { FileReply } from '@notary/core/contract/endpoint';
import { exportBookPdf, exportBookSheet } from '@notary/core/contract/books';
import { BOOK_NAMES } from '@notary/core/law/books';
import { eq } from 'drizzle-orm';
import writeExcelFile, { type Row } from 'write-excel-file/node';
import { offices } from '../../offices/tables';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database/database';
import { inTurn } from '../in-turn';
import { COLUMNS } from './columns';
import { allLines, type BookYear } from './read-book';
import { writeBookPdf } from './write-book-pdf';

export async function bookAsPdf(ctx: Context, volume: BookYear): Promise<FileReply> {
  const { heading, baseName } = await titleOf(ctx, volume);
  const bytes = await inTurn(() =>
    writeBookPdf({
      heading,
      columns: COLUMNS[volume.book],
      lines: allLines(ctx, volume),
      specimen: ctx.mode === 'demo',
      createdAt: ctx.clock.now(),
    }),
  );
  return { bytes, contentType: exportBookPdf.reply.file, fileName: `${baseName}.pdf` };
}

/** Every text is a string cell, which no spreadsheet runs as a formula or strips of its zeros. */
export async function bookAsSheet(ctx: Context, volume: BookYear): Promise<FileReply> {
  const { heading, baseName } = await titleOf(ctx, volume);
  const columns = COLUMNS[volume.book];
  const wrapped = { wrap: true, alignVertical: 'top' } as const;
  const bytes = await inTurn(async () => {
    const rows: Row[] = [
      [
        {
          value: heading.join(' - ') + (ctx.mode === 'demo' ? ' - BẢN MẪU' : ''),
          fontWeight: 'bold',
        },
      ],
      columns.map(column => ({ value: column.heading, fontWeight: 'bold', ...wrapped })),
    ];
    for await (const line of allLines(ctx, volume)) {
      rows.push(
        columns.map(column => {
          const value = column.cell(line);
          return typeof value === 'number'
            ? { value, type: Number, format: '#,##0', ...wrapped }
            : { value, type: String, format: '@', ...wrapped };
        }),
      );
    }
    const widths = columns.map(({ share }) => ({ width: share * 2 }));
    return writeExcelFile(rows, {
      sheet: String(volume.year),
      columns: widths,
      stickyRowsCount: 2,
    }).toBuffer();
  });
  return { bytes, contentType: exportBookSheet.reply.file, fileName: `${baseName}.xlsx` };
}

async function titleOf(
  { db }: Context,
  { officeId, book, year }: BookYear,
): Promise<{ heading: [office: string, book: string]; baseName: string }> {
  const office = only(await db.select().from(offices).where(eq(offices.id, officeId)));
  return {
    heading: [office.name, `${BOOK_NAMES[book].vi} năm ${year}`.toUpperCase()],
    baseName: `book-${book}-${year}`,
  };
}
