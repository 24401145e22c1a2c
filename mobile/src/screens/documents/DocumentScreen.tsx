import { getCase, type CaseView, type Document } from '@notary/core/contract/case-view';
import { getDocument } from '@notary/core/contract/signing';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import {
  Button,
  Hero,
  Loaded,
  Notice,
  PillTabs,
  HeroScreen,
  SpecimenPill,
  StatusPill,
} from '@/components';
import { useT } from '@/lang';
import { caseTitle, TYPE_ICONS } from '../cases/case-title';
import { SignaturesSection } from '../cases/SignaturesSection';
import { useKeepReceipt } from '../verify/keep-receipt';
import { SecurityTab } from '../verify/SecurityTab';
import { DocumentPane } from './DocumentPane';
import { Particulars } from './Particulars';
import { ShareButton } from './ShareButton';
import { useOpenedDocument } from './use-opened-document';

type Tab = 'document' | 'details' | 'security';

export function DocumentScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(getDocument, { params: { id } });
  if (query.data) return <OpenDocument document={query.data} />;
  return (
    <HeroScreen title={t('signing.document.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </HeroScreen>
  );
}

function OpenDocument({ document }: { document: Document }): ReactNode {
  const t = useT();
  const [chosen, setChosen] = useState<Tab>('document');
  const opened = useOpenedDocument(document);
  const caseQuery = useEndpoint(getCase, { params: { id: document.caseId } });
  const view = caseQuery.data;
  const { final, state } = document;
  useKeepReceipt(document.id, final);
  const tabs: Tab[] = final ? ['document', 'details', 'security'] : ['document', 'details'];
  const tab = opened.data ? chosen : 'document';

  return (
    <HeroScreen
      title={t(view ? caseTitle(view) : 'signing.document.title')}
      subtitle={final ? view?.registryNumber : t(`signing.document.state.${state}`)}
      scroll={tab !== 'document'}
      actions={opened.data && state !== 'void' && <ShareButton file={opened.data.file} />}
    >
      {opened.data && (
        <PillTabs
          options={tabs.map(value => ({ value, label: t(`signing.document.tabs.${value}`) }))}
          value={tab}
          onChange={setChosen}
        />
      )}
      {state === 'void' && <Notice tone="bad" message={t('signing.document.noEffect')} />}
      {final && view && <Corrections view={view} brief={tab === 'document'} />}
      {tab === 'document' && <DocumentPane opened={opened} />}
      {tab === 'details' && (
        <Loaded query={caseQuery}>{loaded => <Details view={loaded} document={document} />}</Loaded>
      )}
      {tab === 'security' && opened.data && (
        <SecurityTab documentId={document.id} sha256={opened.data.sha256} />
      )}
    </HeroScreen>
  );
}

/** Law on Notarization, article 52: a correction shows whenever the original is looked up. */
function Corrections({ view, brief }: { view: CaseView; brief: boolean }): ReactNode {
  const t = useT();
  const number = view.corrections.map(({ registryNumber }) => registryNumber).join(', ');
  if (brief && number) {
    return <Notice tone="caution" message={t('signing.document.corrected', { number })} />;
  }
  return view.corrections.map(({ caseId, registryNumber }) => (
    <Notice
      key={caseId}
      tone="caution"
      title={t('signing.document.corrected', { number: registryNumber })}
      message={t('signing.document.correctedHint')}
    >
      <Button
        small
        variant="secondary"
        label={t('signing.document.openCorrection')}
        onPress={() => router.push(`/cases/${caseId}`)}
      />
    </Notice>
  ));
}

function Details({ view, document }: { view: CaseView; document: Document }): ReactNode {
  const t = useT();
  const { final, state } = document;
  return (
    <>
      <SpecimenPill />
      <Hero
        icon={final ? 'ribbon' : TYPE_ICONS[view.type]}
        tone={final ? 'good' : undefined}
        title={t(`signing.document.state.${state}`)}
        subtitle={final ? view.office.name : t('signing.document.noEffect')}
      >
        <StatusPill tone="good" icon="shield-checkmark" label={t('signing.document.intact')} />
      </Hero>
      <Particulars view={view} document={document} />
      {view.document?.id === document.id && state !== 'draft' && <SignaturesSection view={view} />}
      <Button
        variant="secondary"
        label={t('signing.document.openCase')}
        onPress={() => router.navigate(`/cases/${view.id}`)}
      />
    </>
  );
}
