import { officeMatches } from '@notary/core/cases/office-search';
import { takesType } from '@notary/core/cases/transactions';
import type { Office } from '@notary/core/contract/case-view';
import { listOffices } from '@notary/core/contract/offices';
import type { CaseType } from '@notary/core/model';
import { useState, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Group, GroupRow, ListRow, Loaded, Notice, SearchField, Sheet, Text } from '@/components';
import { useT } from '@/lang';

const SHOWN = 20;

interface Props {
  type: CaseType;
  value: Office | null;
  /** Left out once the office can no longer change. */
  onChange?: (office: Office) => void;
  error?: string;
}

/** Searches the directory on the device, so that a request can be made without a connection. */
export function OfficeField({ type, value, onChange, error }: Props): ReactNode {
  const t = useT();
  const offices = useEndpoint(listOffices, { query: {} });
  const [choosing, setChoosing] = useState(false);
  const [search, setSearch] = useState('');

  const matches = (offices.data ?? []).filter(
    office => takesType(office.type, type) && officeMatches(office, search),
  );
  const choose = (office: Office): void => {
    setChoosing(false);
    onChange?.(office);
  };
  return (
    <>
      <Group title={t('cases.office')}>
        <GroupRow
          icon="business-outline"
          label={value?.name ?? t('cases.request.chooseOffice')}
          detail={value?.address}
          onPress={onChange && (() => setChoosing(true))}
        />
      </Group>
      {error !== undefined && <Notice tone="bad" message={error} />}
      <Sheet
        visible={choosing}
        title={t('cases.request.chooseOffice')}
        onClose={() => setChoosing(false)}
      >
        <SearchField label={t('cases.request.searchOffices')} value={search} onChange={setSearch} />
        <Loaded query={offices}>
          {() => (
            <>
              {matches.slice(0, SHOWN).map((office, index) => (
                <ListRow
                  key={office.id}
                  index={index}
                  title={office.name}
                  subtitle={office.address}
                  meta={t(`model.officeType.${office.type}`)}
                  onPress={() => choose(office)}
                />
              ))}
              {(matches.length === 0 || matches.length > SHOWN) && (
                <Text muted center>
                  {t(matches.length === 0 ? 'cases.request.noOffice' : 'cases.request.moreOffices')}
                </Text>
              )}
            </>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
