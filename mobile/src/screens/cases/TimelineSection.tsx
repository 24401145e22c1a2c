import type { EventKind } from '@notary/core/cases/events';
import type { CaseView } from '@notary/core/contract/case-view';
import { formatInstant } from '@notary/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@/components';
import { useT } from '@/lang';
import { space, useTheme, type Tone } from '@/theme';

const TONES: Partial<Record<EventKind, Tone>> = {
  returned: 'caution',
  round_voided: 'caution',
  party_declined: 'bad',
  party_failed: 'bad',
  rejected: 'bad',
  cancelled: 'bad',
  refused: 'bad',
  signed: 'good',
  notarized: 'good',
  archived: 'good',
};

/** Newest first. */
export function TimelineSection({ view: { timeline } }: { view: CaseView }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const steps = timeline.map(({ kind, at, actorName, note }, index) => (
    <View key={index} style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: colors.tones[TONES[kind] ?? 'info'].fill }]} />
        {index > 0 && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.words, index > 0 && styles.spaced]}>
        <Text variant="value">{t(`cases.event.${kind}`)}</Text>
        <Text variant="small" muted>
          {[formatInstant(new Date(at)), actorName].filter(Boolean).join(' · ')}
        </Text>
        {note !== null && <Text selectable>{note}</Text>}
      </View>
    </View>
  ));
  return (
    <Section icon="time-outline" title={t('cases.detail.timeline')}>
      <Card>
        <View>{steps.reverse()}</View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', paddingTop: 6, gap: space.xs },
  dot: { width: 10, height: 10, borderRadius: 5 },
  line: { width: 2, flex: 1 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
