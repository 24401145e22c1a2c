import { SyncFailure, retrySyncJob, type SyncJob } from '@notary/core/contract/sync';
import type { SyncStatus } from '@notary/core/model';
import { formatInstant } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand } from '@/api';
import { Button, ListRow, Row, StatusPill, Text, type IconName } from '@/components';
import { useT } from '@/lang';
import { type Tone } from '@/theme';

const LOOKS: Record<SyncStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'time' },
  sending: { tone: 'info', icon: 'cloud-upload' },
  accepted: { tone: 'good', icon: 'checkmark-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
  failed: { tone: 'caution', icon: 'warning' },
};

export function SyncRow({ job, index }: { job: SyncJob; index: number }): ReactNode {
  const t = useT();
  const retry = useCommand(retrySyncJob);
  const { id, status, lastError, nextTryAt, canRetry } = job;
  const open = (): void => router.push(`/cases/${job.caseId}`);
  const cause =
    status === 'rejected'
      ? t('sync.rejected', { code: lastError })
      : t(`sync.failure.${SyncFailure.catch('internal').parse(lastError)}`);

  return (
    <ListRow
      index={index}
      testID="sync-job"
      title={job.registryNumber ?? ''}
      subtitle={job.transaction ? t(`model.transaction.${job.transaction}`) : undefined}
      meta={`${t('sync.attempts', { count: job.attempts })} · ${formatInstant(new Date(job.updatedAt))}`}
      // A row that holds buttons cannot be one itself.
      onPress={canRetry ? undefined : open}

      status={<StatusPill small label={t(`model.syncStatus.${status}`)} {...LOOKS[status]} />}
    >
      {canRetry && (
        <>
          <Text variant="small">
            {cause}{' '}
            {nextTryAt
              ? t('sync.nextTry', { at: formatInstant(new Date(nextTryAt)) })
              : t('sync.waiting')}
          </Text>
          <Row wrap>
            <Button
              small
              needsConnection
              label={t('sync.retry')}
              busy={retry.isPending}
              onPress={() => retry.mutate({ params: { id } })}
            />
            <Button small variant="secondary" label={t('sync.openCase')} onPress={open} />
          </Row>
        </>
      )}
    </ListRow>
  );
}
