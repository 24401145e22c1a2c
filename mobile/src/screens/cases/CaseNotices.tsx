import type { CaseView } from '@notary/core/contract/case-view';
import { formatInstant } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components';
import { useT } from '@/lang';
import { offerOf } from './offers';
import { VerifySelf } from './VerifySelf';

/** What the reader must not miss: why the case came back or ended, and its corrections. */
export function CaseNotices({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const { status, timeline, returnNote, correctsCaseId } = view;
  const latest = [...timeline].reverse();
  const ending = latest.find(({ kind }) => kind === 'cancelled' || kind === 'refused');
  const sentBack = latest.find(({ kind }) => ['rejected', 'forwarded', 'opened'].includes(kind));
  return (
    <>
      {status === 'returned' && returnNote !== null && (
        <Notice tone="caution" title={t('cases.detail.returned')} message={returnNote} />
      )}
      {ending && (
        <Notice
          tone="bad"
          title={t(ending.kind === 'refused' ? 'cases.detail.refused' : 'cases.detail.cancelled')}
          message={ending.note ?? undefined}
        />
      )}
      {status === 'in_review' && sentBack?.kind === 'rejected' && (
        <Notice
          tone="caution"
          title={t('cases.detail.rejected')}
          message={sentBack.note ?? undefined}
        />
      )}
      {offerOf(view, 'verifySelf') && <VerifySelf view={view} />}
      {view.corrections.map(({ caseId, registryNumber, notarizedAt }) => (
        <Notice
          key={caseId}
          tone="caution"
          title={t('cases.detail.corrected', { number: registryNumber })}
          message={formatInstant(new Date(notarizedAt))}
        >
          <Button
            small
            variant="secondary"
            label={t('cases.detail.openCorrection')}
            onPress={() => router.push(`/cases/${caseId}`)}
          />
        </Notice>
      ))}
      {correctsCaseId !== null && (
        <Notice tone="info" title={t('cases.detail.corrects')}>
          <Button
            small
            variant="secondary"
            label={t('cases.detail.openOriginal')}
            onPress={() => router.push(`/cases/${correctsCaseId}`)}
          />
        </Notice>
      )}
    </>
  );
}
