import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { refreshAll } from '@/api';
import { Group, GroupRow, SettingsScreen, SignOutButton, SpecimenPill } from '@/components';
import { useT } from '@/lang';
import { stageOf, useUser } from '@/stores/session';
import { PrivacyGroup } from '../privacy/PrivacyGroup';
import { DisplayGroup } from './DisplayGroup';
import { AccountLinks, OfficeLinks } from './Links';
import { PersonCard, PersonalData } from './Person';

const PAGES = [
  { name: 'about', icon: 'information-circle-outline' },
  { name: 'faq', icon: 'help-circle-outline' },
  { name: 'terms', icon: 'reader-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function ProfileScreen(): ReactNode {
  const t = useT();
  const user = useUser();
  return (
    <SettingsScreen title={t('profile.title')} onRefresh={refreshAll}>
      <SpecimenPill />
      <PersonCard user={user} />
      {user && stageOf(user) === 'ready' && (
        <>
          <PersonalData user={user} />
          <OfficeLinks user={user} />
          <AccountLinks user={user} />
        </>
      )}
      {user?.deviceKnown && <PrivacyGroup verified={stageOf(user) === 'ready'} />}
      <DisplayGroup />
      <Group title={t('profile.information')}>
        {PAGES.map(({ name, icon }) => (
          <GroupRow
            key={name}
            icon={icon}
            label={t(`profile.${name}`)}
            onPress={() => router.push(`/profile/${name}`)}
          />
        ))}
      </Group>
      {user && <SignOutButton variant="danger" />}
    </SettingsScreen>
  );
}
