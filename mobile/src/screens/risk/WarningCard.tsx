import { justifyWarning, type RiskWarning } from '@notary/core/contract/risk';
import type { Severity } from '@notary/core/model';
import { formatInstant } from '@notary/core/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import {
  Button,
  Card,
  Divider,
  Fact,
  ReasonSheet,
  Row,
  StatusPill,
  Text,
  WithState,
  type IconName,
} from '@/components';
import { useT, useWording } from '@/lang';
import type { Tone } from '@/theme';

const LOOKS: Record<Severity, { tone: Tone; icon: IconName }> = {
  high: { tone: 'bad', icon: 'alert-circle' },
  medium: { tone: 'caution', icon: 'warning' },
  low: { tone: 'info', icon: 'information-circle' },
};

interface Props {
  warning: RiskWarning;
  mayJustify: boolean;
}

export function WarningCard({ warning, mayJustify }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const [answering, setAnswering] = useState(false);
  const justify = useCommand(justifyWarning, { quiet: true });
  const { id, rule, severity, justification, matchedCase, matchedCaseId, matchedEntryId } = warning;
  const bars = rule === 'official_block';

  return (
    <Card>
      <WithState
        state={<StatusPill small label={t(`model.severity.${severity}`)} {...LOOKS[severity]} />}
      >
        <Text variant="value">{t(`risk.rule.${rule}`)}</Text>
      </WithState>
      <Text selectable>{say(warning.wording)}</Text>
      {matchedCase && !matchedCaseId && (
        <Text variant="small" muted>
          {t('risk.otherOffice')}
        </Text>
      )}
      {bars && (
        <Text variant="small" tone="bad">
          {t('risk.barHint')}
        </Text>
      )}
      {justification && (
        <>
          <Divider />
          <Fact label={t('risk.justification')}>
            <Text selectable>{justification.text}</Text>
            <Text variant="small" muted>
              {justification.authorName} · {formatInstant(new Date(justification.at))}
            </Text>
          </Fact>
        </>
      )}
      <Row wrap>
        {mayJustify && severity === 'high' && (
          <Button
            small
            needsConnection
            variant={justification || bars ? 'secondary' : 'primary'}
            label={t(justification ? 'risk.rejustify' : 'risk.justify')}
            onPress={() => setAnswering(true)}
          />
        )}
        {matchedCaseId && (
          <Button
            small
            variant="secondary"
            label={t('risk.openCase')}
            onPress={() => router.push(`/cases/${matchedCaseId}`)}
          />
        )}
        {matchedEntryId && (
          <Button
            small
            variant="secondary"
            label={t('risk.openEntry')}
            onPress={() => router.push(`/blocked-list/${matchedEntryId}`)}
          />
        )}
      </Row>
      <ReasonSheet
        needsConnection
        visible={answering}
        title={t('risk.justifyTitle')}
        message={say(warning.wording)}
        label={t('risk.justification')}
        confirmLabel={t('risk.saveJustification')}
        initial={justification?.text}
        schema={justifyWarning.body.shape.justification}
        onConfirm={text => justify.mutateAsync({ params: { id }, body: { justification: text } })}
        onClose={() => setAnswering(false)}
      />
    </Card>
  );
}
