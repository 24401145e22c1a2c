import { wordingOf } from '@notary/core/problem';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { useProblemText, useT, useWording } from '@/lang';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { iconOfTone } from './Pills';
import { InNotice } from './surface';
import { Text } from './Text';

interface Props {
  tone: Tone;
  title?: string | null;
  message?: string | null;
  icon?: IconName;
  testID?: string;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = iconOfTone(tone),
  testID,
  children,
}: Props): ReactNode {
  const { soft, text } = useTheme().colors.tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      testID={testID}
      style={[styles.notice, { backgroundColor: soft }]}
    >
      <View style={styles.head}>
        <Icon name={icon} color={text} />
        <View style={styles.words}>
          {title ? (
            <Text variant="value" tone={tone} style={styles.title}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" tone={title ? undefined : tone}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      <InNotice value>{children}</InNotice>
    </View>
  );
}

export function ProblemNotice({ error }: { error: unknown }): ReactNode {
  const explain = useProblemText();
  return error ? <Notice tone="bad" icon="alert-circle" message={explain(error)} /> : null;
}

export function NeedsConnection(): ReactNode {
  const t = useT();
  const say = useWording();
  if (useOnline()) return null;
  return (
    <Notice
      tone="caution"
      icon="cloud-offline"
      title={say(wordingOf('offline'))}
      message={t('shell.connectionWhy')}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  head: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
  title: { fontSize: 15, lineHeight: 21 },
});
