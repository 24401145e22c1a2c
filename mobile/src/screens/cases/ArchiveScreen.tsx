import { searchArchive, type ArchiveEntry } from '@notary/core/contract/cases';
import { HOUR, formatInstant, vietnamYear } from '@notary/core/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useNow, usePagedEndpoint } from '@/api';
import { Column, ListRow, ListScreen, Row, SearchField, Select } from '@/components';
import { useDebounced } from '@/hooks/use-debounced';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { TYPE_ICONS, caseTitle } from './case-title';
import { TypeFilter, type TypeChoice } from './TypeFilter';

/** Electronic notarization began with the Law on Notarization of 2024. */
const FIRST_YEAR = 2025;

const UNFILTERED = { text: '', type: 'all' as TypeChoice, year: 'all' };

export function ArchiveScreen(): ReactNode {
  const t = useT();
  const isStaff = Boolean(useUser()?.officeId);
  const thisYear = vietnamYear(useNow(HOUR));
  const [filters, setFilters] = useState(UNFILTERED);
  const [whose, setWhose] = useState<'office' | 'own'>('office');
  const text = useDebounced(filters.text.trim());
  const body = {
    scope: isStaff ? whose : ('own' as const),
    text,
    type: filters.type === 'all' ? undefined : filters.type,
    year: filters.year === 'all' ? undefined : Number(filters.year),
  };
  const list = usePagedEndpoint(
    searchArchive,
    { body },
    { keepPrevious: true, persist: text === '' },
  );

  const years = Array.from(
    { length: thisYear - FIRST_YEAR + 1 },
    (_, back) => `${thisYear - back}`,
  );
  const header = (
    <Column>
      <SearchField
        label={t('cases.archive.search')}
        value={filters.text}
        onChange={typed => setFilters({ ...filters, text: typed })}
      />
      <Row wrap>
        <TypeFilter value={filters.type} onChange={type => setFilters({ ...filters, type })} />
        <Select
          compact
          label={t('cases.archive.year')}
          options={[
            { value: 'all', label: t('cases.archive.allYears') },
            ...years.map(year => ({ value: year, label: year })),
          ]}
          value={filters.year}
          onChange={year => setFilters({ ...filters, year })}
        />
        {isStaff && (
          <Select
            compact
            label={t('cases.archive.whose')}
            options={(['office', 'own'] as const).map(value => ({
              value,
              label: t(`cases.archive.${value}`),
            }))}
            value={whose}
            onChange={setWhose}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <ListScreen
      title={t('cases.archive.title')}
      header={header}
      list={list}
      keyOf={(entry: ArchiveEntry) => entry.id}
      recycle
      renderItem={(entry, index) => (
        <ListRow
          index={index}
          icon={TYPE_ICONS[entry.type]}
          title={t(caseTitle(entry))}
          subtitle={body.scope === 'own' ? entry.officeName : entry.creatorName}
          meta={[
            entry.registryNumber,
            entry.notarizedAt && formatInstant(new Date(entry.notarizedAt)),
          ].join(' · ')}
          onPress={() => router.push(`/documents/${entry.documentId}`)}
        />
      )}
      empty={
        text || body.type || body.year
          ? {
              icon: 'search-outline',
              title: t('cases.noMatch'),
              message: text ? t('cases.noMatchHint') : undefined,
              action: { label: t('cases.clearFilters'), onPress: () => setFilters(UNFILTERED) },
            }
          : {
              icon: 'archive-outline',
              title: t('cases.archive.empty'),
              message: t('cases.archive.emptyHint'),
            }
      }
    />
  );
}
