import { exportData, listDeletionRequests } from '@notary/core/contract/privacy';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api, useEndpoint } from '@/api';
import { ConfirmSheet, Group, GroupRow } from '@/components';
import { shareFile } from '@/device/share';
import { useT } from '@/lang';
import { DeletionPill } from './DeletionResult';

async function shareExport(): Promise<void> {
  const { fileName = 'data.zip', ...file } = await api(exportData);
  await shareFile({ ...file, fileName });
}

export function PrivacyGroup({ verified }: { verified: boolean }): ReactNode {
  const t = useT();
  const latest = useEndpoint(listDeletionRequests, {}).data?.[0];
  const [exporting, setExporting] = useState(false);
  return (
    <>
      <Group title={t('privacy.title')}>
        <GroupRow
          icon="checkmark-circle-outline"
          label={t('privacy.consents.title')}
          onPress={() => router.push('/my-data/consents')}
        />
        {verified && (
          <GroupRow
            icon="eye-outline"
            label={t('privacy.viewers.title')}
            onPress={() => router.push('/my-data/viewers')}
          />
        )}
        <GroupRow
          icon="download-outline"
          label={t('privacy.export.label')}
          onPress={() => setExporting(true)}
        />
        <GroupRow
          icon="trash-outline"
          label={t('privacy.deletion.title')}
          trailing={latest && <DeletionPill status={latest.status} small />}
          onPress={() => router.push('/my-data/deletion')}
        />
      </Group>
      <ConfirmSheet
        visible={exporting}
        title={t('privacy.export.title')}
        message={t('privacy.export.message')}
        confirmLabel={t('privacy.export.confirm')}
        needsConnection
        onConfirm={shareExport}
        onClose={() => setExporting(false)}
      />
    </>
  );
}
