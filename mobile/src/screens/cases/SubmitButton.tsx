import type { CaseView } from '@notary/core/contract/case-view';
import { submitCase } from '@notary/core/contract/cases';
import type { ReactNode } from 'react';
import { queueWrites, useAction, useOutbox } from '@/api';
import { Button, toast } from '@/components';
import { useT } from '@/lang';
import { offerOf } from './offers';

interface Props {
  view: CaseView;
  secondary?: boolean;
  onDone?: () => void;
}

/** Submission queues behind the case's unsent pages, so that the office never gets half of them. */
export function SubmitButton({ view, secondary, onDone }: Props): ReactNode {
  const t = useT();
  const { id } = view;
  const waiting = useOutbox(id).flatMap(batch => batch.steps.filter(step => !step.sent));
  const label = t(view.status === 'returned' ? 'cases.request.resubmit' : 'cases.request.submit');
  const submit = useAction(
    async () => {
      const queued = await queueWrites({ label, caseId: id }, batch =>
        batch.add(submitCase, { params: { id } }, { label, needsAll: true }),
      );
      return queued.settled;
    },
    {
      onSuccess({ state }) {
        if (state === 'refused') return;
        if (state === 'sent') toast(t('cases.request.submitted'));
        else toast(t('common.queued'), 'caution');
        onDone?.();
      },
    },
  );

  const offer = offerOf(view, 'submit');
  if (!offer) return null;
  const pagesComing = offer.closed?.code === 'pages_missing' && waiting.some(step => step.photo);
  return (
    <Button
      label={label}
      variant={secondary ? 'secondary' : 'primary'}
      closed={pagesComing ? null : offer.closed?.reason}
      disabled={waiting.some(step => step.path === submitCase.path)}
      busy={submit.isPending}
      onPress={() => submit.mutate()}
    />
  );
}
