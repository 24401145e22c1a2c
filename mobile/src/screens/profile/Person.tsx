import type { User } from '@notary/core/contract/user';
import { formatDay } from '@notary/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  Group,
  GroupRow,
  IconDisc,
  MaskedId,
  Row,
  StatusPill,
  Text,
} from '@/components';
import { useT } from '@/lang';
import { stageOf } from '@/stores/session';

/** What each kind of visitor still has to do before the app is theirs. */
const NEXT_STEPS = {
  signed_out: { label: 'profile.signIn', path: '/sign-in' },
  unverified: { label: 'profile.register', path: '/register' },
  locked: { label: 'shell.lock.action', path: '/unlock' },
  ready: null,
} as const;

export function PersonCard({ user }: { user: User | null }): ReactNode {
  const t = useT();
  const next = NEXT_STEPS[stageOf(user)];
  return (
    <Card>
      <Row gap="lg">
        <IconDisc name="person" size={56} tone={next ? 'neutral' : 'info'} />
        <Column grow gap="xs">
          <Text variant="section">{user ? (user.fullName ?? user.phone) : t('profile.guest')}</Text>
          {user && !next && (
            <Row wrap>
              <Text variant="small" muted>
                {t(`model.role.${user.role}`)}
              </Text>
              <StatusPill
                small
                tone="good"
                icon="shield-checkmark"
                label={t('model.ekycStatus.verified')}
              />
            </Row>
          )}
        </Column>
      </Row>
      {next && <Button label={t(next.label)} onPress={() => router.navigate(next.path)} />}
    </Card>
  );
}

export function PersonalData({ user }: { user: User }): ReactNode {
  const t = useT();
  return (
    <Group title={t('profile.personal')} footer={t('profile.personalNote')}>
      <GroupRow icon="call-outline" label={t('common.phone')} value={user.phone} />
      {user.idNumber && (
        <GroupRow
          icon="id-card-outline"
          label={t('common.idNumber')}
          trailing={<MaskedId value={user.idNumber} />}
        />
      )}
      {user.dateOfBirth && (
        <GroupRow
          icon="calendar-outline"
          label={t('common.dateOfBirth')}
          value={formatDay(user.dateOfBirth)}
        />
      )}
      {user.address && (
        <GroupRow icon="home-outline" label={t('common.address')} detail={user.address} />
      )}
    </Group>
  );
}
