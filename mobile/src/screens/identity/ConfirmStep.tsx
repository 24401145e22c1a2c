import { ClaimedDetails, type CardReading } from '@notary/core/contract/identity';
import { isProblem } from '@notary/core/problem';
import type { ReactNode } from 'react';
import { Button, GroupRow, ProblemNotice, Spinner } from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { DetailsFields, typedDetails } from './DetailsFields';
import type { CardScan } from './use-card-scan';
import { StepScreen } from './StepScreen';

interface Props {
  card: CardScan;
  confirmed: ClaimedDetails | null;
  onSubmit: (details: ClaimedDetails) => Promise<void>;
  onRetakeCard: () => void;
  onRetakeSelfie: () => void;
}

export function ConfirmStep({ onRetakeCard, onRetakeSelfie, ...props }: Props): ReactNode {
  const t = useT();
  const { reading, error, retry } = props.card;
  const isRefused = isProblem(error) && error.status === 422;
  return (
    <StepScreen
      retakes={
        isRefused
          ? []
          : [
              <GroupRow
                key="retakeCard"
                icon="id-card-outline"
                label={t('identity.register.retakeCard')}
                onPress={onRetakeCard}
              />,
              <GroupRow
                key="retakeSelfie"
                icon="happy-outline"
                label={t('identity.register.retakeSelfie')}
                onPress={onRetakeSelfie}
              />,
            ]
      }
      title={t('identity.register.steps.confirm')}
      subtitle={isRefused ? undefined : t('identity.register.confirmHint')}
    >
      <ProblemNotice error={error} />
      {error && !isRefused && (
        <Button label={t('common.retry')} variant="secondary" needsConnection onPress={retry} />
      )}
      {isRefused ? (
        <Button
          label={t('identity.register.retakeCard')}
          icon="camera-outline"
          needsConnection
          onPress={onRetakeCard}
        />
      ) : reading ? (
        <DetailsForm {...props} reading={reading} />
      ) : (
        !error && <Spinner label={t('identity.register.reading')} />
      )}
    </StepScreen>
  );
}

function DetailsForm({
  card,
  confirmed,
  reading,
  onSubmit,
}: Pick<Props, 'card' | 'confirmed' | 'onSubmit'> & { reading: CardReading }): ReactNode {
  const t = useT();
  const form = useForm(ClaimedDetails, typedDetails(confirmed ?? reading));
  const doubtOf = (name: keyof ClaimedDetails): string | undefined => {
    if (reading[name] === null) return t('identity.register.unread');
    return reading.unsure.includes(name) ? t('identity.register.unsure') : undefined;
  };
  return (
    <>
      <DetailsFields form={form} doubtOf={doubtOf} />
      <ProblemNotice error={form.problem} />
      <Button
        label={t('identity.register.submit')}
        needsConnection
        busy={form.busy || card.isReading}
        disabled={!reading.crossChecked}
        closed={card.isReading ? t('identity.register.crossChecking') : null}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}
