import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '@/stores/session';
import { homeOf, mayOpen } from './access';

export function Guard({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  return mayOpen(routeName, useUser()) ? children : <HomeRedirect />;
}

export function HomeRedirect(): ReactNode {
  return <Redirect href={homeOf(useUser())} />;
}
