import type { User } from '@notary/core/contract/user';
import type { Role } from '@notary/core/model';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, GroupRow, type IconName } from '@/components';
import { useT, type TextKey } from '@/lang';

interface Link {
  label: TextKey;
  icon: IconName;
  path: string;
  /** Everyone, when left out. */
  roles?: Role[];
}

const STAFF: Role[] = ['clerk', 'notary', 'manager'];

const ACCOUNT: Link[] = [
  { label: 'profile.inbox', icon: 'notifications-outline', path: '/inbox' },
  {
    label: 'profile.myRequests',
    icon: 'document-text-outline',
    path: '/my-requests',
    roles: STAFF,
  },
  { label: 'profile.pin', icon: 'keypad-outline', path: '/pin' },
  { label: 'profile.devices', icon: 'phone-portrait-outline', path: '/devices' },
  { label: 'identity.register.renewTitle', icon: 'id-card-outline', path: '/register?card=new' },
];

const OFFICE: Link[] = [
  { label: 'profile.counter', icon: 'id-card-outline', path: '/counter', roles: ['notary'] },
  {
    label: 'profile.officeCases',
    icon: 'file-tray-full-outline',
    path: '/office-queue',
    roles: ['manager'],
  },
  { label: 'profile.staff', icon: 'people-outline', path: '/staff', roles: ['manager'] },
  { label: 'profile.blockedList', icon: 'hand-left-outline', path: '/blocked-list', roles: STAFF },
  { label: 'profile.books', icon: 'book-outline', path: '/books', roles: STAFF },
  { label: 'profile.holidays', icon: 'calendar-clear-outline', path: '/holidays', roles: STAFF },
];

export function AccountLinks({ user }: { user: User }): ReactNode {
  return <Links title="profile.account" links={ACCOUNT} user={user} />;
}

export function OfficeLinks({ user }: { user: User }): ReactNode {
  return <Links title="profile.office" links={OFFICE} user={user} />;
}

function Links({ title, links, user }: { title: TextKey; links: Link[]; user: User }): ReactNode {
  const t = useT();
  const offered = links.filter(({ roles }) => roles?.includes(user.role) ?? true);
  if (offered.length === 0) return null;
  return (
    <Group title={t(title)}>
      {offered.map(({ label, icon, path }) => (
        <GroupRow key={path} icon={icon} label={t(label)} onPress={() => router.push(path)} />
      ))}
    </Group>
  );
}
