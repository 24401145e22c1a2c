import type { CaseView } from '@notary/core/contract/case-view';
import { verifySelf } from '@notary/core/contract/cases';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, Notice, ProblemNotice, toast } from '@/components';
import { useT } from '@/lang';
import { SelfieStep } from '../identity/SelfieStep';
import { OutcomeNotice } from '../identity/OutcomeNotice';

export function VerifySelf({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const [posing, setPosing] = useState(false);
  const verify = useCommand(verifySelf, {
    quiet: true,
    onSuccess: ({ result }) => result === 'match' && toast(t('cases.party.verified')),
  });
  const check = (selfieRef?: string): void => {
    setPosing(false);
    verify.mutate({ params: { id: view.id }, body: { selfieRef } });
  };
  return (
    <>
      <Notice
        tone="caution"
        icon="shield-outline"
        title={t('cases.detail.verifyNeeded')}
        message={t('cases.detail.verifyHint')}
      >
        <Button
          label={t('cases.action.verify')}
          needsConnection
          busy={verify.isPending}
          onPress={() => (view.selfieNeeded ? setPosing(true) : check())}
        />
      </Notice>
      <OutcomeNotice outcome={verify.data} />
      <ProblemNotice error={verify.error} />
      {posing && (
        <SelfieStep
          onSelfie={async selfieRef => check(selfieRef)}
          onClose={() => setPosing(false)}
        />
      )}
    </>
  );
}
