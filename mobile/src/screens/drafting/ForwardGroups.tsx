import type { CaseView } from '@notary/core/contract/case-view';
import { formatMoney } from '@notary/core/formats/numbers';
import { isAssistant } from '@notary/core/law/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, GroupRow } from '@/components';
import { useT } from '@/lang';
import { caseTitle } from '@/screens/cases/case-title';
import { offerOf } from '@/screens/cases/offers';

/** What the clerk may want to see once more before the text is frozen. */
export function DocumentLinks({ view, warned }: { view: CaseView; warned: boolean }): ReactNode {
  const t = useT();
  const { id, document, feeVnd } = view;
  return (
    <Group title={t(caseTitle(view))}>
      {document && (
        <GroupRow
          icon="document-text-outline"
          label={t('drafting.forward.document')}
          value={t('drafting.forward.version', { version: document.version })}
          onPress={() => router.push(`/documents/${document.id}`)}
        />
      )}
      {warned && (
        <GroupRow
          icon="warning-outline"
          label={t('drafting.forward.seeWarnings')}
          onPress={() => router.push(`/cases/${id}/risk`)}
        />
      )}
      <GroupRow
        icon="library-outline"
        label={t('drafting.checklist.title')}
        onPress={() => router.push(`/cases/${id}/checklist`)}
      />
      {feeVnd !== null && (
        <GroupRow
          icon="cash-outline"
          label={t('drafting.checklist.fee')}
          value={formatMoney(feeVnd)}
        />
      )}
    </Group>
  );
}

export function Assistants({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const assistants = view.parties.filter(isAssistant);
  return (
    <Group title={t('drafting.forward.assistants')} footer={t('drafting.forward.assistantsHint')}>
      {assistants.map(({ id, fullName, phone, capacity }) => (
        <GroupRow
          key={id}
          icon="person-outline"
          label={fullName ?? phone}
          detail={capacity && t(`model.capacity.${capacity}`)}
        />
      ))}
      {assistants.length === 0 && <GroupRow label={t('common.none')} />}
      {offerOf(view, 'editParties') && (
        <GroupRow
          icon="person-add-outline"
          label={t('drafting.forward.editParties')}
          onPress={() => router.push(`/cases/${view.id}/edit`)}
        />
      )}
    </Group>
  );
}
