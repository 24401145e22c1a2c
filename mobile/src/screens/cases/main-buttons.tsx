import type { CaseView } from '@notary/core/contract/case-view';
import { openCase } from '@notary/core/contract/cases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button } from '@/components';
import { useT, type TextKey } from '@/lang';
import { InvitationButtons } from './Invitation';
import { offerOf } from './offers';
import { SubmitButton } from './SubmitButton';

/** The step that moves the case on for this reader. Null when there is none, so no footer is drawn. */
export function mainButtons(view: CaseView): ReactNode {
  const { id, document } = view;
  if (offerOf(view, 'answerInvitation')) return <InvitationButtons view={view} />;
  if (offerOf(view, 'submit')) {
    return (
      <>
        <LinkButton label="cases.action.edit" path={`/cases/${id}/edit`} />
        <SubmitButton view={view} secondary />
      </>
    );
  }
  if (offerOf(view, 'open')) return <OpenButton id={id} />;
  if (offerOf(view, 'editFields'))
    return <LinkButton label="cases.action.workspace" path={`/cases/${id}/workspace`} />;
  // Signing opens even while its own button must wait, since the document is read there.
  const sign = offerOf(view, 'sign') ?? offerOf(view, 'seal');
  if (sign) {
    const label = sign.closed ? 'cases.action.signing' : 'cases.action.sign';
    return <LinkButton label={label} path={`/cases/${id}/signing`} />;
  }
  if (!document || document.state === 'draft') return null;
  return <LinkButton label="cases.action.document" path={`/documents/${document.id}`} />;
}

function LinkButton({ label, path }: { label: TextKey; path: string }): ReactNode {
  const t = useT();
  return <Button label={t(label)} onPress={() => router.push(path)} />;
}

function OpenButton({ id }: { id: string }): ReactNode {
  const t = useT();
  const open = useCommand(openCase, { onSuccess: () => router.push(`/cases/${id}/workspace`) });
  return (
    <Button
      label={t('cases.action.open')}
      needsConnection
      busy={open.isPending}
      onPress={() => open.mutate({ params: { id } })}
    />
  );
}
