import type { ErasurePlan } from '@notary/core/contract/privacy';
import { formatDay } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, GroupRow } from '@/components';
import { useT } from '@/lang';

const FATES = [
  { fate: 'cancel', icon: 'close-circle-outline' },
  { fate: 'erase', icon: 'document-outline' },
] as const;

export function ErasedGroup({ plan: { cases, refusal } }: { plan: ErasurePlan }): ReactNode {
  const t = useT();
  return (
    <Group title={t('privacy.deletion.erased')}>
      {!refusal && (
        <GroupRow
          icon="person-outline"
          label={t('privacy.deletion.account')}
          detail={t('privacy.deletion.accountDetail')}
        />
      )}
      <GroupRow icon="images-outline" label={t('privacy.deletion.photos')} />
      {FATES.filter(({ fate }) => cases[fate] > 0).map(({ fate, icon }) => (
        <GroupRow
          key={fate}
          icon={icon}
          label={`${t(`privacy.deletion.${fate}`)}: ${cases[fate]}`}
          detail={t(`privacy.deletion.${fate}Detail`)}
        />
      ))}
    </Group>
  );
}

export function KeptGroup({ plan: { cases, retained } }: { plan: ErasurePlan }): ReactNode {
  const t = useT();
  return (
    <Group title={t('privacy.deletion.stays')}>
      {retained.map(({ caseId, registryNumber, until }) => (
        <GroupRow
          key={caseId}
          icon="ribbon-outline"
          label={t('privacy.deletion.retained', { day: formatDay(until) })}
          detail={registryNumber}
          onPress={() => router.push(`/cases/${caseId}`)}
        />
      ))}
      {cases.shared > 0 && (
        <GroupRow
          icon="people-outline"
          label={`${t('privacy.deletion.shared')}: ${cases.shared}`}
        />
      )}
      <GroupRow
        icon="book-outline"
        label={t('privacy.deletion.books')}
        detail={t('privacy.deletion.booksDetail')}
      />
    </Group>
  );
}
