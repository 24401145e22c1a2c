import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/device/TabBar';
import { useUser } from '@/stores/session';
import { tabsOf } from './access';
import { HomeRedirect } from './Guard';
import { InTabs } from './in-tabs';

export function TabsLayout(): ReactNode {
  const tabs = tabsOf(useUser());
  const [group, asked]: (string | undefined)[] = useSegments();
  if (group === '(tabs)' && asked && !tabs.some(tab => tab === asked)) return <HomeRedirect />;
  return (
    <InTabs value>
      {/* Native tabs cannot change once they are shown, so another set is another bar. */}
      <TabBar key={tabs.join()} tabs={tabs} />
    </InTabs>
  );
}
