import { exportBookPdf, exportBookSheet } from '@notary/core/contract/books';
import { BOOK_NAMES, type Book } from '@notary/core/law/books';
import type { ReactNode } from 'react';
import { api, useAction } from '@/api';
import { ProblemNotice, Sheet, SheetOption, Spinner } from '@/components';
import { shareFile } from '@/device/share';
import { useT, useWording } from '@/lang';

const FORMATS = { pdf: exportBookPdf, xlsx: exportBookSheet };

export function ExportSheet({
  book,
  year,
  onClose,
}: {
  book: Book;
  year: number;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const say = useWording();
  const share = useAction(
    async (format: keyof typeof FORMATS) => {
      const file = await api(FORMATS[format], { params: { book, year } });
      await shareFile({ ...file, fileName: file.fileName ?? `${book}.${format}` });
    },
    { quiet: true, onSuccess: onClose },
  );
  return (
    <Sheet visible title={`${say(BOOK_NAMES[book])} ${year}`} onClose={onClose}>
      <ProblemNotice error={share.error} />
      {share.isPending ? (
        <Spinner label={t('drafting.books.preparing')} />
      ) : (
        <>
          <SheetOption
            icon="document-text-outline"
            label={t('drafting.books.asPdf')}
            detail={t('drafting.books.asPdfHint')}
            onPress={() => share.mutate('pdf')}
          />
          <SheetOption
            icon="grid-outline"
            label={t('drafting.books.asSheet')}
            detail={t('drafting.books.asSheetHint')}
            onPress={() => share.mutate('xlsx')}
          />
        </>
      )}
    </Sheet>
  );
}
