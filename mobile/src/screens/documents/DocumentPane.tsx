import { isProblem, wordingOf } from '@notary/core/problem';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState, PdfViewer } from '@/components';
import { useT, useWording } from '@/lang';
import type { OpenedDocument } from './use-opened-document';

interface Props {
  opened: UseQueryResult<OpenedDocument>;
  onLastPage?: () => void;
}

/** The pages, once the file has passed its check. */
export function DocumentPane({ opened, onLastPage }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  if (opened.data || !opened.error) {
    return (
      <PdfViewer
        bytes={opened.data?.file.bytes}
        waitingFor={t('signing.document.checking')}
        onShown={opened.data?.keep}
        onLastPage={onLastPage}
      />
    );
  }
  if (!isProblem(opened.error, 'integrity_failed')) {
    return <ErrorState error={opened.error} onRetry={opened.refetch} />;
  }
  return (
    <EmptyState
      icon="warning"
      tone="bad"
      title={say(wordingOf('integrity_failed'))}
      message={t('signing.document.damaged')}
      action={{ label: t('common.retry'), onPress: () => opened.refetch() }}
    />
  );
}
