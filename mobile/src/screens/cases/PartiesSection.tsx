import { MAX_PARTIES } from '@notary/core/cases/parties';
import { capacitiesFor } from '@notary/core/cases/transactions';
import type { CaseView, Party } from '@notary/core/contract/case-view';
import { addParty, changeParty, removeParty, type PartyInput } from '@notary/core/contract/cases';
import { useState, type ReactNode } from 'react';
import { api, refreshAll } from '@/api';
import { Button, Section } from '@/components';
import { useT } from '@/lang';
import { FacesSheet } from './FacesSheet';
import { offerOf } from './offers';
import { PartyCard } from './PartyCard';
import { PartySheet } from './PartySheet';

interface Props {
  view: CaseView;
  /** Drawn in each party's card, in place of their capacity. */
  renderCapacity?: (party: Party) => ReactNode;
}

/** The parties, with whatever the reader may do about them. */
export function PartiesSection({ view, renderCapacity }: Props): ReactNode {
  const t = useT();
  const [editing, setEditing] = useState<{ party?: Party; revision: number } | null>(null);
  const [comparedId, setComparedId] = useState<string | null>(null);
  const { id, revision, parties } = view;
  const editable = offerOf(view, 'editParties') !== undefined;
  const compared = parties.find(party => party.id === comparedId);
  const edited = editing?.party && { id, partId: editing.party.id };

  const save = async (input: PartyInput): Promise<void> => {
    const now = parties.find(party => party.id === edited?.partId);
    // Other changes to the case may pass while the sheet is open, but not one to this party.
    const untouched = JSON.stringify(now) === JSON.stringify(editing?.party);
    const body = { ...input, revision: untouched ? revision : editing?.revision };
    const write = edited
      ? api(changeParty, { params: edited, body })
      : api(addParty, { params: { id }, body: input });
    await write.finally(refreshAll);
  };
  return (
    <Section icon="people-outline" title={t('cases.party.title')}>
      {parties.map(party => (
        <PartyCard
          key={party.id}
          view={view}
          party={party}
          capacity={renderCapacity?.(party)}
          onCompare={() => setComparedId(party.id)}
          onEdit={
            editable && party.userId !== view.createdBy
              ? () => setEditing({ party, revision })
              : undefined
          }
        />
      ))}
      {editable && parties.length < MAX_PARTIES && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('cases.party.add')}
          needsConnection
          onPress={() => setEditing({ revision })}
        />
      )}
      {editing && (
        <PartySheet
          party={editing.party}
          capacities={capacitiesFor(view.type, view.transaction)}
          hint={editing.party?.invitation === 'accepted' ? t('cases.party.changeHint') : undefined}
          onSave={save}
          onRemove={edited && (() => api(removeParty, { params: edited }))}
          onClose={() => setEditing(null)}
        />
      )}
      {compared && <FacesSheet view={view} party={compared} onClose={() => setComparedId(null)} />}
    </Section>
  );
}
