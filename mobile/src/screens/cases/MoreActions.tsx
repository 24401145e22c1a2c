import type { CaseView } from '@notary/core/contract/case-view';
import { cancelCase } from '@notary/core/contract/cases';
import { correctCase } from '@notary/core/contract/drafting';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, Column, ConfirmSheet, ReasonSheet, type IconName } from '@/components';
import { useT, type TextKey } from '@/lang';
import { DecisionButtons } from './DecisionButtons';
import { offerOf } from './offers';
import { ReassignSheet } from './ReassignSheet';

const LINKS = [
  { action: 'witness', icon: 'people-outline', label: 'cases.action.witness', route: 'witness' },
  { action: 'checkRisk', icon: 'warning-outline', label: 'cases.action.risk', route: 'risk' },
  {
    action: 'changeNotary',
    icon: 'swap-horizontal',
    label: 'cases.action.changeNotary',
    route: 'forward',
  },
] as const satisfies { action: string; icon: IconName; label: TextKey; route: string }[];

/** Every other action that the case offers, under its content. */
export function MoreActions({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { id } = view;
  const params = { id };
  const [asking, setAsking] = useState<'cancel' | 'correct' | 'reassign' | null>(null);
  const cancel = useCommand(cancelCase, { quiet: true });
  const correct = useCommand(correctCase, {
    quiet: true,
    onSuccess: made => router.push(`/cases/${made.id}`),
  });
  const close = (): void => setAsking(null);
  const cancelling = {
    destructive: true,
    title: t('cases.action.cancel'),
    message: t('cases.action.cancelHint'),
    confirmLabel: t('cases.action.cancelConfirm'),
    dismissLabel: t('common.back'),
    visible: asking === 'cancel',
    onClose: close,
  };

  return (
    <Column>
      {LINKS.map(({ action, icon, label, route }) => {
        const offer = offerOf(view, action);
        return (
          offer && (
            <Button
              key={action}
              variant="secondary"
              icon={icon}
              label={t(label)}
              closed={offer.closed?.reason}
              onPress={() => router.push(`/cases/${id}/${route}`)}
            />
          )
        );
      })}
      {view.viewer === 'staff' && (
        <Button
          variant="secondary"
          icon="list-outline"
          label={t('cases.action.checklist')}
          onPress={() => router.push(`/cases/${id}/checklist`)}
        />
      )}
      <DecisionButtons view={view} />
      {(['reassign', 'correct', 'cancel'] as const)
        .filter(action => offerOf(view, action))
        .map(action => (
          <Button
            key={action}
            variant={action === 'cancel' ? 'plain' : 'secondary'}
            label={t(`cases.action.${action}`)}
            needsConnection
            onPress={() => setAsking(action)}
          />
        ))}
      {view.status === 'draft' ? (
        <ConfirmSheet {...cancelling} onConfirm={() => cancel.mutateAsync({ params, body: {} })} />
      ) : (
        <ReasonSheet
          {...cancelling}
          label={t('common.reason')}
          onConfirm={reason => cancel.mutateAsync({ params, body: { reason } })}
        />
      )}
      <ReasonSheet
        visible={asking === 'correct'}
        title={t('cases.action.correct')}
        message={t('cases.action.correctHint')}
        label={t('common.reason')}
        confirmLabel={t('common.continue')}
        onConfirm={reason => correct.mutateAsync({ params, body: { reason } })}
        onClose={close}
      />
      {asking === 'reassign' && <ReassignSheet view={view} onClose={close} />}
    </Column>
  );
}
