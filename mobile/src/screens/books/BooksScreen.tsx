import { readBook, type BookLine } from '@notary/core/contract/books';
import { Book } from '@notary/core/law/books';
import { formatInstant, vietnamYear } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { serverNow, usePagedEndpoint } from '@/api';
import { FilterChips, ListRow, ListScreen, RoundButton, StatusPill } from '@/components';
import { useT } from '@/lang';
import { ExportSheet } from './ExportSheet';
import { LineSheet } from './LineSheet';
import { YearStepper } from './YearStepper';

export function BooksScreen(): ReactNode {
  const t = useT();
  const [book, setBook] = useState<Book>('notarization');
  const [year, setYear] = useState(() => vietnamYear(serverNow()));
  const [exporting, setExporting] = useState(false);
  const [opened, setOpened] = useState<BookLine | null>(null);
  // A book names every client of the year, so it is not kept on the phone.
  const list = usePagedEndpoint(
    readBook,
    { params: { book, year }, query: {} },
    { persist: false },
  );
  const books = Book.options.map(value => ({ value, label: t(`drafting.books.name.${value}`) }));
  return (
    <ListScreen
      title={t('drafting.books.title')}
      actions={
        <RoundButton
          icon="share-outline"
          label={t('drafting.books.export')}
          onPress={() => setExporting(true)}
        />
      }
      header={
        <>
          <FilterChips
            label={t('drafting.books.book')}
            options={books}
            value={book}
            onChange={setBook}
          />
          <YearStepper year={year} onChange={setYear} />
        </>
      }
      list={list}
      keyOf={line => line.number}
      renderItem={(line, index) => (
        <LineRow line={line} index={index} onPress={() => setOpened(line)} />
      )}
      empty={{
        icon: 'book-outline',
        title: t('drafting.books.empty', { year }),
        message: t(
          book === 'requests' ? 'drafting.books.emptyRequestsHint' : 'drafting.books.emptyHint',
        ),
      }}
    >
      {exporting && <ExportSheet book={book} year={year} onClose={() => setExporting(false)} />}
      {opened && <LineSheet line={opened} onClose={() => setOpened(null)} />}
    </ListScreen>
  );
}

function LineRow({
  line,
  ...row
}: {
  line: BookLine;
  index: number;
  onPress: () => void;
}): ReactNode {
  const t = useT();
  const { number, subject, requesters, at, decision } = line;
  return (
    <ListRow
      {...row}
      title={number}
      subtitle={`${subject}\n${requesters.flatMap(({ fullName }) => fullName ?? []).join(', ')}`}
      meta={formatInstant(new Date(at))}

      status={
        decision && (
          <StatusPill
            small
            tone={decision === 'refused' ? 'bad' : 'good'}
            label={t(`drafting.books.${decision}`)}
          />
        )
      }
    />
  );
}
