import { Problem } from '@notary/core/problem';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/api/commands';
import { caseOf, stateOf, type Batch, type Step } from '@/api/outbox/batch';
import { discardBatch, leaveOutStep, retryStep, stepsWithout } from '@/api/outbox/mend-batch';
import { useOutbox, useOutboxStore } from '@/api/outbox/store';
import { useProblemText, useT } from '@/lang';
import { ConfirmSheet } from './AskSheets';
import { Button } from './Button';
import { Column, Divider, Row } from './Layout';
import { StatusPill } from './Pills';
import { Progress } from './Progress';
import { Card } from './Result';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const LOOKS = {
  waiting: { tone: 'caution', icon: 'time' },
  sending: { tone: 'info', icon: 'cloud-upload' },
  refused: { tone: 'bad', icon: 'alert-circle' },
} as const;

/** Work that the server does not have yet. It leaves only by being sent, or by its author's choice. */
export function OutboxList({ caseId }: { caseId?: string }): ReactNode {
  return useOutbox(caseId).map(batch => (
    <BatchCard key={batch.id} batch={batch} inCase={Boolean(caseId)} />
  ));
}

function BatchCard({ batch, inCase }: { batch: Batch; inCase: boolean }): ReactNode {
  const t = useT();
  const [discarding, setDiscarding] = useState(false);
  const sending = useOutboxStore(state => state.sending);
  const refused = stateOf(batch) === 'refused';
  const look = refused ? 'refused' : sending ? 'sending' : 'waiting';
  const total = batch.steps.length;
  const sent = batch.steps.filter(step => step.sent).length;
  const caseId = caseOf(batch);

  return (
    <Card label={batch.label} testID="unsent">
      <Row align="flex-start">
        <Column grow gap={6}>
          <Text variant="value">{batch.label}</Text>
          <StatusPill small label={t(`shell.outbox.${look}`)} {...LOOKS[look]} />
        </Column>
        <RoundButton
          icon="trash-outline"
          label={t('shell.outbox.discard')}
          disabled={sending}
          onPress={() => setDiscarding(true)}
        />
      </Row>
      {total > 1 && (
        <Progress value={sent / total} label={t('shell.outbox.progress', { sent, total })} />
      )}
      {batch.steps.map(step =>
        step.refusal ? (
          <Refusal key={step.id} batch={batch} step={step} />
        ) : (
          <Typed key={step.id} step={step} />
        ),
      )}
      {refused && caseId && !inCase && (
        <Button
          small
          variant="plain"
          label={t('shell.outbox.openCase')}
          onPress={() => router.push(`/cases/${caseId}`)}
        />
      )}
      <ConfirmSheet
        visible={discarding}
        title={t('shell.outbox.discardTitle')}
        message={t('shell.outbox.discardMessage')}
        confirmLabel={t('shell.outbox.discard')}
        dismissLabel={t('common.back')}
        destructive
        onConfirm={() => discardBatch(batch)}
        onClose={() => setDiscarding(false)}
      />
    </Card>
  );
}

function Refusal({ batch, step }: { batch: Batch; step: Step }): ReactNode {
  const t = useT();
  const explain = useProblemText();
  const retry = useAction(() => retryStep(batch, step));
  const leaveOut = useAction(() => leaveOutStep(batch, step));
  // Sent again it would be as stale. Its author redoes it over the newer value, or lets it go.
  const stale = step.refusal?.code === 'stale';
  // Leaving out a write that others need would drop them too, unasked.
  const standsAlone = stepsWithout(batch.steps, step).length === batch.steps.length - 1;
  return (
    <Column>
      <Divider />
      {step.label !== batch.label && (
        <Text variant="small" bold>
          {step.label}
        </Text>
      )}
      <Text variant="small" tone="bad" role="alert">
        {explain(Problem.fromDocument(step.refusal))}
      </Text>
      <Typed step={step} />
      <Row wrap>
        {!stale && (
          <Button
            small
            variant="secondary"
            label={t('common.retry')}
            busy={retry.isPending}
            onPress={() => retry.mutate()}
          />
        )}
        {standsAlone && (
          <Button
            small
            variant="plain"
            label={t('shell.outbox.leaveOut')}
            busy={leaveOut.isPending}
            onPress={() => leaveOut.mutate()}
          />
        )}
      </Row>
    </Column>
  );
}

function Typed({ step }: { step: Step }): ReactNode {
  const t = useT();
  if (step.sent || !step.detail) return null;
  return (
    <Text variant="small" selectable>
      {t('shell.outbox.typed', { text: step.detail })}
    </Text>
  );
}
