import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useT } from '@/lang';
import type { TabName } from '@/navigation/access';
import { TAB_ICONS } from '@/navigation/tab-icons';
import { BAR_TEXT_SCALE, radius, space, useTheme } from '@/theme';

export function TabBar({ tabs }: { tabs: TabName[] }): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <Bar
          tabs={tabs}
          current={state.routes[state.index]?.name}
          onChoose={tab => navigation.navigate(tab)}
        />
      )}
    >
      {tabs.map(tab => (
        <Tabs.Screen key={tab} name={tab} />
      ))}
    </Tabs>
  );
}

function Bar({
  tabs,
  current,
  onChoose,
}: {
  tabs: TabName[];
  current?: string;
  onChoose: (tab: TabName) => void;
}): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => {
          const chosen = tab === current;
          const ink = chosen ? colors.primaryText : colors.secondaryText;
          const { icon } = TAB_ICONS[tab];
          return (
            <Tappable
              key={tab}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChoose(tab)}
              style={styles.tab}
            >
              <View
                style={[styles.indicator, chosen && { backgroundColor: colors.tones.info.soft }]}
              >
                <Icon name={chosen ? icon : `${icon}-outline`} size={22} color={ink} />
              </View>
              <Text
                variant="label"
                bold={chosen}
                color={ink}
                center
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {t(`shell.tabs.${tab}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 520 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  indicator: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.card },
});
