import type { User } from '@notary/core/contract/user';
import type { Role } from '@notary/core/model';
import { stageOf, type Stage } from '@/stores/session';

export type TabName =
  'start' | 'requests' | 'queue' | 'statistics' | 'sync' | 'archive' | 'verify' | 'profile';

const ROLE_TABS = {
  citizen: ['requests', 'archive', 'verify', 'profile'],
  clerk: ['queue', 'archive', 'verify', 'profile'],
  notary: ['queue', 'archive', 'verify', 'profile'],
  manager: ['statistics', 'sync', 'archive', 'profile'],
} satisfies Record<Role, [TabName, ...TabName[]]>;

const ANYONE: Stage[] = ['signed_out', 'unverified', 'locked', 'ready'];

/** Any route that is not named here needs a verified user on a known device. */
const OPEN_ROUTES: Record<string, Stage[]> = {
  index: ANYONE,
  '(tabs)': ANYONE,
  '+not-found': ANYONE,
  check: ANYONE,
  'deletion-receipt': ANYONE,
  'my-data': ['unverified', 'ready'],
  'sign-in': ['signed_out'],
  register: ['unverified', 'ready'],
  unlock: ['locked', 'ready'],
};

/** This only chooses what to draw. The server checks every request for itself. */
export function mayOpen(routeName: string, user: User | null): boolean {
  const [folder = ''] = routeName.split('/');
  return (OPEN_ROUTES[folder] ?? ['ready']).includes(stageOf(user));
}

export function tabsOf(user: User | null): [TabName, ...TabName[]] {
  return user && stageOf(user) === 'ready' ? ROLE_TABS[user.role] : ['start', 'verify', 'profile'];
}

export function homeOf(user: User | null): string {
  const stage = stageOf(user);
  if (stage === 'signed_out') return '/sign-in';
  return stage === 'unverified' ? '/register' : `/${tabsOf(user)[0]}`;
}
