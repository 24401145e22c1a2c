import type { CaseView } from '@notary/core/contract/case-view';
import { generateDraft } from '@notary/core/contract/drafting';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, Group, GroupRow, Section, toast } from '@/components';
import { useT } from '@/lang';
import { DecisionButtons } from '@/screens/cases/DecisionButtons';
import { offerOf } from '@/screens/cases/offers';

/** From checked fields to the notary: draft, risk check, checklist, forward. */
export function NextSteps({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { id, document } = view;
  const draft = useCommand(generateDraft, { onSuccess: () => toast(t('workspace.generated')) });
  return (
    <Section title={t('workspace.nextSteps')} icon="checkmark-done-circle-outline">
      <Button
        label={t('workspace.generate')}
        icon="create-outline"
        variant={document ? 'secondary' : 'primary'}
        needsConnection
        closed={offerOf(view, 'generateDraft')?.closed?.reason}
        busy={draft.isPending}
        onPress={() => draft.mutate({ params: { id } })}
      />
      <Group>
        {document && (
          <GroupRow
            icon="document-text-outline"
            label={t('workspace.viewDraft')}
            value={t('workspace.version', { version: document.version })}
            onPress={() => router.push(`/documents/${document.id}`)}
          />
        )}
        <GroupRow
          icon="shield-checkmark-outline"
          label={t('workspace.riskCheck')}
          onPress={() => router.push(`/cases/${id}/risk`)}
        />
        <GroupRow
          icon="list-outline"
          label={t('workspace.checklist')}
          onPress={() => router.push(`/cases/${id}/checklist`)}
        />
      </Group>
      <Button
        label={t('workspace.forward')}
        icon="arrow-forward"
        needsConnection
        closed={offerOf(view, 'forward')?.closed?.reason}
        onPress={() => router.push(`/cases/${id}/forward`)}
      />
      <DecisionButtons view={view} />
    </Section>
  );
}
