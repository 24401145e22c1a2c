import { listPaperViews, type PaperKind } from '@notary/core/contract/offices';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { usePagedEndpoint } from '@/api';
import { ListRow, ListScreen, Text, type IconName } from '@/components';
import { useT } from '@/lang';

const ICONS: Record<PaperKind, IconName> = {
  case: 'folder-open-outline',
  pages: 'documents-outline',
  identity: 'id-card-outline',
  document: 'document-text-outline',
  witness_photo: 'camera-outline',
};

export function ViewersScreen(): ReactNode {
  const t = useT();
  const list = usePagedEndpoint(listPaperViews, { query: {} });
  return (
    <ListScreen
      title={t('privacy.viewers.title')}
      header={
        <Text variant="small" muted>
          {t('privacy.viewers.note')}
        </Text>
      }
      list={list}
      keyOf={({ id }) => id}
      empty={{ icon: 'eye-off-outline', title: t('privacy.viewers.empty') }}
      renderItem={({ kind, viewerName, viewerRole, officeName, at }, index) => (
        <ListRow
          index={index}
          icon={ICONS[kind]}
          title={viewerName ?? t('privacy.viewers.formerStaff')}
          subtitle={`${t(`model.role.${viewerRole}`)} · ${officeName}`}
          meta={`${t(`privacy.viewers.kind.${kind}`)} · ${formatInstant(new Date(at))}`}
        />
      )}
    />
  );
}
