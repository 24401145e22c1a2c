import { TRANSACTIONS, capacitiesFor, transactionsOf } from '@notary/core/cases/transactions';
import type { CaseView, Party } from '@notary/core/contract/case-view';
import { setParticulars, type Particulars } from '@notary/core/contract/cases';
import type { Transaction } from '@notary/core/model';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Select } from '@/components';
import { useT } from '@/lang';
import { offerOf } from './offers';
import { PartiesSection } from './PartiesSection';

/** The clerk names the transaction and each party's capacity. A choice is saved at once. */
export function ParticularsEditor({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const command = useCommand(setParticulars);
  if (!offerOf(view, 'editFields')) return <PartiesSection view={view} />;

  const saving = command.isPending ? command.variables.body : null;
  const transaction = saving?.transaction ?? view.transaction;
  const save = (body: Particulars): void => {
    // A second choice made before the first is back would be stale against the clerk's own edit.
    const revision = saving ? undefined : view.revision;
    command.mutate({ params: { id: view.id }, body: { ...body, revision } });
  };
  const capacityField = (party: Party): ReactNode =>
    transaction && (
      <Select
        label={t('cases.party.capacityOf', { name: party.fullName ?? party.phone })}
        placeholder={t('cases.party.noCapacity')}
        options={capacitiesFor(view.type, transaction).map(value => ({
          value,
          label: t(`model.capacity.${value}`),
        }))}
        value={
          saving?.capacities.find(({ partyId }) => partyId === party.id)?.capacity ??
          party.capacity ??
          ''
        }
        onChange={capacity =>
          capacity && save({ transaction, capacities: [{ partyId: party.id, capacity }] })
        }
      />
    );

  const transactions = transactionsOf(view.type);
  return (
    <>
      {transactions.length > 1 && (
        <Select
          label={t('cases.particulars.transaction')}
          placeholder={t('cases.particulars.choose')}
          options={transactions.map(value => ({ value, label: t(`model.transaction.${value}`) }))}
          value={transaction ?? ''}
          onChange={chosen =>
            chosen && save({ transaction: chosen, capacities: otherSide(view, chosen) })
          }
        />
      )}
      <PartiesSection view={view} renderCapacity={capacityField} />
    </>
  );
}

/** Of two parties, one with a side settles the other's. Nothing else is guessed. */
function otherSide({ parties }: CaseView, transaction: Transaction): Particulars['capacities'] {
  const { sides } = TRANSACTIONS[transaction];
  const free = sides.filter(side => !parties.some(party => party.capacity === side));
  const unplaced = parties.filter(party => party.capacity === null);
  const [capacity] = free;
  const [party] = unplaced;
  return capacity && party && free.length === 1 && unplaced.length === 1
    ? [{ partyId: party.id, capacity }]
    : [];
}
