import type { CaseView } from '@notary/core/contract/case-view';
import { acceptInvitation, declineInvitation } from '@notary/core/contract/cases';
import { useState, type ReactNode } from 'react';
import { api, useCommand } from '@/api';
import {
  Button,
  Card,
  CaseStatusChip,
  ConfirmSheet,
  Fact,
  Hero,
  StatusPill,
  Text,
} from '@/components';
import { useT } from '@/lang';
import { goBack } from '@/navigation/go';
import { caseTitle } from './case-title';
import { offerOf } from './offers';

/** All that someone sees of a case before they join it. */
export function Invitation({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const open = offerOf(view, 'answerInvitation') !== undefined;
  return (
    <>
      <Hero icon="mail-unread-outline" title={t(caseTitle(view))}>
        {open ? (
          <StatusPill tone="caution" icon="mail-outline" label={t('cases.home.invitation')} />
        ) : (
          <CaseStatusChip status={view.status} large />
        )}
      </Hero>
      <Card>
        <Fact label={t('cases.detail.createdBy')} value={view.creatorName} />
        <Fact label={t('cases.office')} value={view.office.name} />
        <Fact label={t('cases.address')} value={view.office.address} />
      </Card>
      {open && <Text muted>{t('cases.detail.invitation', { name: view.creatorName })}</Text>}
    </>
  );
}

export function InvitationButtons({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const params = { id: view.id };
  const accept = useCommand(acceptInvitation);
  const [declining, setDeclining] = useState(false);

  const decline = async (): Promise<void> => {
    await api(declineInvitation, { params });
    goBack();
  };
  return (
    <>
      <Button
        label={t('cases.action.accept')}
        needsConnection
        busy={accept.isPending}
        onPress={() => accept.mutate({ params })}
      />
      <Button
        variant="plain"
        label={t('cases.action.decline')}
        onPress={() => setDeclining(true)}
      />
      <ConfirmSheet
        visible={declining}
        destructive
        title={t('cases.action.declineTitle')}
        message={t('cases.action.declineHint')}
        confirmLabel={t('cases.action.declineConfirm')}
        onConfirm={decline}
        onClose={() => setDeclining(false)}
      />
    </>
  );
}
