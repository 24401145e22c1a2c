import type { CaseView } from '@notary/core/contract/case-view';
import { refuseCase, returnCase } from '@notary/core/contract/cases';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, ReasonSheet } from '@/components';
import { useT } from '@/lang';
import { offerOf } from './offers';

/** The office's two ways to say no: back to the citizen with a note, or refused with a reason. */
export function DecisionButtons({
  view,
  onDone,
}: {
  view: CaseView;
  onDone?: () => void;
}): ReactNode {
  const t = useT();
  const [asking, setAsking] = useState<'return' | 'refuse' | null>(null);
  const giveBack = useCommand(returnCase, { quiet: true, onSuccess: onDone });
  const refuse = useCommand(refuseCase, { quiet: true, onSuccess: onDone });
  const { id, revision } = view;
  const close = (): void => setAsking(null);
  return (
    <>
      {offerOf(view, 'return') && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('cases.action.return')}
          needsConnection
          onPress={() => setAsking('return')}
        />
      )}
      {offerOf(view, 'refuse') && (
        <Button
          variant="plain"
          label={t('cases.action.refuse')}
          needsConnection
          onPress={() => setAsking('refuse')}
        />
      )}
      <ReasonSheet
        visible={asking === 'return'}
        title={t('cases.action.return')}
        label={t('cases.action.returnNote')}
        confirmLabel={t('cases.action.returnConfirm')}
        onConfirm={note => giveBack.mutateAsync({ params: { id }, body: { note, revision } })}
        onClose={close}
      />
      <ReasonSheet
        visible={asking === 'refuse'}
        destructive
        title={t('cases.action.refuse')}
        message={t('cases.action.refuseHint')}
        label={t('common.reason')}
        confirmLabel={t('cases.action.refuseConfirm')}
        onConfirm={reason => refuse.mutateAsync({ params: { id }, body: { reason, revision } })}
        onClose={close}
      />
    </>
  );
}
