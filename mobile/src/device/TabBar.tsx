import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useT } from '@/lang';
import type { TabName } from '@/navigation/access';
import { TAB_ICONS } from '@/navigation/tab-icons';
import { useTheme } from '@/theme';

const { Trigger } = NativeTabs;

export function TabBar({ tabs }: { tabs: TabName[] }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <NativeTabs
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      backgroundColor={colors.card}
      tintColor={colors.primaryText}
      indicatorColor={colors.tones.info.soft}
    >
      {tabs.map(tab => (
        // On iOS the screens add the bar's inset themselves, to their footers too.
        <Trigger key={tab} name={tab} disableAutomaticContentInsets={Platform.OS === 'ios'}>
          <Trigger.Icon
            sf={TAB_ICONS[tab].symbol}
            src={<Trigger.VectorIcon family={Ionicons} name={`${TAB_ICONS[tab].icon}-outline`} />}
          />
          <Trigger.Label>{t(`shell.tabs.${tab}`)}</Trigger.Label>
        </Trigger>
      ))}
    </NativeTabs>
  );
}
