import type { CaseStatus } from '@notary/core/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDemo } from '@/api/connection';
import { useT } from '@/lang';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'ellipse-outline',
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'alert-circle',
  bad: 'close-circle',
};

export const STATUS_LOOKS: Record<CaseStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create' },
  submitted: { tone: 'info', icon: 'paper-plane' },
  in_review: { tone: 'info', icon: 'eye' },
  returned: { tone: 'caution', icon: 'arrow-undo' },
  awaiting_signatures: { tone: 'caution', icon: 'pencil' },
  notarized: { tone: 'good', icon: 'ribbon' },
  archived: { tone: 'good', icon: 'archive' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  small?: boolean;
}

export function iconOfTone(tone: Tone): IconName {
  return TONE_ICONS[tone];
}

/** A state as an icon and a word, so that it never rests on colour alone. */
export function StatusPill({ label, tone, icon = TONE_ICONS[tone], small }: Props): ReactNode {
  const { soft, text } = useTheme().colors.tones[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.pill, small && styles.small, { backgroundColor: soft }]}>
        <Icon name={icon} size={small ? 13 : 18} color={text} />
        <Text variant={small ? 'label' : 'value'} bold tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CaseStatusChip({
  status,
  large,
}: {
  status: CaseStatus;
  large?: boolean;
}): ReactNode {
  const t = useT();
  return (
    <StatusPill label={t(`model.status.${status}`)} {...STATUS_LOOKS[status]} small={!large} />
  );
}

export function SpecimenPill(): ReactNode {
  const t = useT();
  const { soft } = useTheme().colors.tones.bad;
  if (!useIsDemo()) return null;
  return (
    <View style={[styles.specimen, { backgroundColor: soft }]}>
      <Text variant="label" tone="bad" bold center style={styles.capitals}>
        {t('shell.specimen')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  small: { gap: space.xs, paddingHorizontal: 10, paddingVertical: space.xs },
  specimen: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8, fontSize: 11 },
});
