import { MAX_PARTIES } from '@notary/core/cases/parties';
import type { PartyInput } from '@notary/core/contract/cases';
import type { Capacity } from '@notary/core/model';
import { Problem } from '@notary/core/problem';
import { useState, type ReactNode } from 'react';
import { Group, GroupRow } from '@/components';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { PartySheet } from './PartySheet';

interface Props {
  parties: PartyInput[];
  capacities: Capacity[];
  onChange: (parties: PartyInput[]) => void;
}

/** The other parties of a request that has not been sent. */
export function NewParties({ parties, capacities, onChange }: Props): ReactNode {
  const t = useT();
  const ownIdNumber = useUser()?.idNumber;
  const [editing, setEditing] = useState<PartyInput | 'new' | null>(null);
  const others = parties.filter(party => party !== editing);

  const save = (input: PartyInput): void => {
    if ([ownIdNumber, ...others.map(party => party.idNumber)].includes(input.idNumber)) {
      throw new Problem('party_repeated', {
        fields: [{ path: 'idNumber', code: 'party_repeated' }],
      });
    }
    onChange(
      editing === 'new'
        ? [...parties, input]
        : parties.map(party => (party === editing ? input : party)),
    );
  };
  return (
    <>
      <Group title={t('cases.request.otherParties')} footer={t('cases.request.partiesHint')}>
        {parties.map(party => (
          <GroupRow
            key={party.idNumber}
            icon="person-outline"
            label={party.idNumber}
            detail={party.phone}
            value={
              capacities
                .filter(one => one === party.capacity)
                .map(one => t(`model.capacity.${one}`))[0]
            }
            onPress={() => setEditing(party)}
          />
        ))}
        {parties.length + 1 < MAX_PARTIES && (
          <GroupRow
            icon="person-add-outline"
            label={t('cases.party.add')}
            onPress={() => setEditing('new')}
          />
        )}
      </Group>
      {editing && (
        <PartySheet
          party={editing === 'new' ? undefined : editing}
          capacities={capacities}
          onSave={save}
          onRemove={editing === 'new' ? undefined : async () => onChange(others)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
