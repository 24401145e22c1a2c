import type { CaseView } from '@notary/core/contract/case-view';
import { openCase } from '@notary/core/contract/cases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button } from '@/components';
import { useT, type TextKey } from '@/lang';
import { offerOf } from './offers';
import { SubmitButton } from './SubmitButton';

/** The one step that moves the case on for this reader. */
export function MainButtons({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { id } = view;
  const open = useCommand(openCase, { onSuccess: () => router.push(`/cases/${id}/workspace`) });

  if (offerOf(view, 'submit')) {
    return (
      <>
        <SubmitButton view={view} />
        <Button
          variant="secondary"
          label={t('cases.action.edit')}
          onPress={() => router.push(`/cases/${id}/edit`)}
        />
      </>
    );
  }
  if (offerOf(view, 'open')) {
    return (
      <Button
        label={t('cases.action.open')}
        needsConnection
        busy={open.isPending}
        onPress={() => open.mutate({ params: { id } })}
      />
    );
  }
  const link = mainLink(view);
  return link && <Button label={t(link.label)} onPress={() => router.push(link.path)} />;
}

/** Signing opens even while its own button must wait, since the document is read there. */
function mainLink(view: CaseView): { label: TextKey; path: string } | null {
  const { id, document } = view;
  const sign = offerOf(view, 'sign') ?? offerOf(view, 'seal');
  if (sign)
    return {
      label: sign.closed ? 'cases.action.signing' : 'cases.action.sign',
      path: `/cases/${id}/signing`,
    };
  if (offerOf(view, 'editFields'))
    return { label: 'cases.action.workspace', path: `/cases/${id}/workspace` };
  if (!document || document.state === 'draft') return null;
  return { label: 'cases.action.document', path: `/documents/${document.id}` };
}
