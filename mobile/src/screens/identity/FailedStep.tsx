import type { CheckOutcome } from '@notary/core/contract/identity';
import type { ReactNode } from 'react';
import { Button, Card, Fact, GroupRow, Section, Text } from '@/components';
import { useT } from '@/lang';
import { OutcomeHero } from './OutcomeHero';
import { attemptsRefusal, useEkycStanding } from './standing';
import { useExplainOutcome } from './use-explain-outcome';
import { StepScreen } from './StepScreen';

interface Props {
  outcome: CheckOutcome;
  onRetakeCard: () => void;
  onRetakeSelfie: () => void;
}

export function FailedStep({ outcome, onRetakeCard, onRetakeSelfie }: Props): ReactNode {
  const t = useT();
  const explain = useExplainOutcome();
  const standing = useEkycStanding();
  const refusal = attemptsRefusal(standing.data);
  return (
    <StepScreen
      retakes={
        refusal
          ? []
          : [
              <GroupRow
                key="retakeCard"
                icon="id-card-outline"
                label={t('identity.register.retakeCard')}
                onPress={onRetakeCard}
              />,
            ]
      }
      onRefresh={standing.refetch}
      footer={
        <Button
          label={t('common.retry')}
          needsConnection
          closed={refusal}
          busy={standing.isPending}
          onPress={onRetakeSelfie}
        />
      }
    >
      <OutcomeHero result={outcome.result} />
      <Section icon="information-circle-outline" title={t('identity.outcome.why')}>
        <Card>
          <Fact label={t('common.reason')}>
            <Text>{explain(outcome)}</Text>
          </Fact>
          <Fact label={t('identity.outcome.attemptsLeft')} value={standing.data?.attemptsLeft} />
        </Card>
      </Section>
    </StepScreen>
  );
}
