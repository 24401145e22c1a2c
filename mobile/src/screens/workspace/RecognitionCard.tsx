import type { CaseView } from '@notary/core/contract/case-view';
import { getRecognition, recognizePages } from '@notary/core/contract/recognition';
import type { ReactNode } from 'react';
import { api, useAction, useEndpoint } from '@/api';
import { Button, Card, Notice, Progress, Section } from '@/components';
import { useT } from '@/lang';

const POLL_MS = 1000;

export function RecognitionCard({ view }: { view: CaseView }): ReactNode {
  const t = useT();
  const params = { id: view.id };
  const { data: pages = [] } = useEndpoint(
    getRecognition,
    { params },
    { refetchInterval: latest => !!latest?.some(({ state }) => state === 'waiting') && POLL_MS },
  );
  // Unread pages go one to a request, so that a long case never outlasts a request's time limit.
  const run = useAction(async () => {
    const unread = (await api(getRecognition, { params })).filter(({ state }) => state !== 'read');
    for (const { pageId } of unread) await api(recognizePages, { body: { pageRefs: [pageId] } });
    return api(recognizePages, { body: { pageRefs: view.pages.map(page => page.fileRef) } });
  });

  const done = pages.filter(({ state }) => state === 'read').length;
  const total = view.pages.length;
  const hasRun = view.timeline.some(({ kind }) => kind === 'recognized');
  return (
    <Section title={t('workspace.recognition')} icon="scan-outline">
      <Card>
        <Progress
          value={total ? done / total : 0}
          label={t('workspace.progress', { done, total })}
        />
        <Button
          label={t(hasRun ? 'workspace.rerun' : 'workspace.run')}
          variant={hasRun ? 'secondary' : 'primary'}
          icon="scan-outline"
          needsConnection
          disabled={total === 0}
          busy={run.isPending}
          onPress={() => run.mutate(undefined)}
        />
      </Card>
      {pages.map(
        ({ pageId, state }, index) =>
          state === 'failed' && (
            <Notice
              key={pageId}
              tone="bad"
              message={t('workspace.pageFailed', { number: index + 1 })}
            />
          ),
      )}
      {run.data?.length === 0 && <Notice tone="info" message={t('workspace.nothingFound')} />}
    </Section>
  );
}
