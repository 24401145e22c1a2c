import type { CaseView, Document } from '@notary/core/contract/case-view';
import { formatMoney } from '@notary/core/formats/numbers';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Button,
  EmptyState,
  Loaded,
  NeedsConnection,
  PillTabs,
  HeroScreen,
  toast,
} from '@/components';
import { tapFeedback } from '@/device/haptics';
import { useT } from '@/lang';
import { caseTitle } from '../cases/case-title';
import { offerOf } from '../cases/offers';
import { useCaseView } from '../cases/use-case-view';
import { DocumentPane } from '../documents/DocumentPane';
import { useOpenedDocument } from '../documents/use-opened-document';
import { hasSigned } from './has-signed';
import { RoundOverview } from './RoundOverview';
import { SigningButtons } from './SigningButtons';
import { SignSheet } from './SignSheet';

type Tab = 'document' | 'signatures';

export function SigningScreen(): ReactNode {
  const t = useT();
  const query = useCaseView();
  const view = query.data;
  if (view?.document && view.document.state !== 'draft') {
    // A new version has to be read afresh.
    const { document } = view;
    return <Round key={document.id} view={view} document={document} onRefresh={query.refetch} />;
  }
  return (
    <HeroScreen title={t('signing.title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ id }) => (
          <EmptyState
            icon="create-outline"
            title={t('signing.nothingToSign')}
            message={t('signing.nothingToSignHint')}
            action={{
              label: t('signing.document.openCase'),
              onPress: () => router.dismissTo(`/cases/${id}`),
            }}
          />
        )}
      </Loaded>
    </HeroScreen>
  );
}

interface RoundProps {
  view: CaseView;
  document: Document;
  onRefresh: () => Promise<unknown>;
}

function Round({ view, document, onRefresh }: RoundProps): ReactNode {
  const t = useT();
  const sign = offerOf(view, 'sign');
  const toSign = sign !== undefined && !hasSigned(view);
  const [tab, setTab] = useState<Tab>(toSign ? 'document' : 'signatures');
  const [read, setRead] = useState(false);
  const [asking, setAsking] = useState<'sign' | 'seal' | null>(null);
  const opened = useOpenedDocument(document, toSign);
  const title = t(caseTitle(view));
  const signed = view.signatures.filter(({ status }) => status === 'signed').length;

  const showSignatures = (): void => {
    setAsking(null);
    setTab('signatures');
  };
  const footer = document.final ? (
    <Button
      label={t('signing.openDocument')}
      onPress={() => router.replace(`/documents/${document.id}`)}
    />
  ) : (
    offerOf(view, 'reject') && (
      <SigningButtons
        view={view}
        document={document}
        read={read && opened.isSuccess}
        onSign={() => setAsking(sign ? 'sign' : 'seal')}
      />
    )
  );

  return (
    <HeroScreen
      title={t('signing.title')}
      subtitle={view.feeVnd === null ? null : `${t('signing.fee')}: ${formatMoney(view.feeVnd)}`}
      scroll={tab === 'signatures'}
      onRefresh={onRefresh}
      footer={footer}
    >
      <PillTabs
        options={[
          { value: 'document', label: t('signing.tabs.document') },
          {
            value: 'signatures',
            label: t('signing.tabs.signatures', { signed, total: view.signatures.length }),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      {!document.final && <NeedsConnection />}
      {tab === 'document' ? (
        <DocumentPane opened={opened} onLastPage={() => setRead(true)} />
      ) : (
        <RoundOverview view={view} document={document} />
      )}
      {asking && (
        <SignSheet
          title={t(`signing.${asking}`)}
          message={t(`signing.${asking}Message`, { title })}
          documentId={document.id}
          contentSha256={opened.data?.contentSha256 ?? document.contentSha256}
          onSigned={() => {
            tapFeedback();
            showSignatures();
          }}
          onNewWarning={() => {
            toast(t('signing.newWarnings'), 'caution');
            showSignatures();
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </HeroScreen>
  );
}
