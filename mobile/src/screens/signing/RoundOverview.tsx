import type { CaseView, Document } from '@notary/core/contract/case-view';
import type { ReactNode } from 'react';
import { CaseStatusChip, Hero, SpecimenPill } from '@/components';
import { useT } from '@/lang';
import { caseTitle, TYPE_ICONS } from '../cases/case-title';
import { offerOf } from '../cases/offers';
import { SignaturesSection } from '../cases/SignaturesSection';
import { DemoGuide } from '../demo/DemoGuide';
import { Particulars } from '../documents/Particulars';
import { CaseWarnings } from '../risk/CaseWarnings';
import { hasSigned } from './has-signed';
import { Witnessings } from './Witnessings';

export function RoundOverview({
  view,
  document,
}: {
  view: CaseView;
  document: Document;
}): ReactNode {
  const t = useT();
  const signed = hasSigned(view);
  const status = <CaseStatusChip status={view.status} large />;
  return (
    <>
      {offerOf(view, 'seal') && <CaseWarnings caseId={view.id} onlyUnanswered />}
      <SpecimenPill />
      {document.final ? (
        <Hero icon="ribbon" tone="good" title={t('signing.sealed')} subtitle={t(caseTitle(view))}>
          {status}
        </Hero>
      ) : (
        <Hero
          icon={signed ? 'checkmark' : TYPE_ICONS[view.type]}
          tone={signed ? 'good' : undefined}
          title={t(signed ? 'signing.signed' : caseTitle(view))}
          subtitle={t('signing.waitingForOthers')}
        >
          {status}
        </Hero>
      )}
      <DemoGuide view={view} />
      {document.final && <Particulars view={view} document={document} />}
      <SignaturesSection view={view} />
      {!document.final && <Particulars view={view} document={document} />}
      <Witnessings view={view} documentId={document.id} />
    </>
  );
}
