import type { ReactNode } from 'react';
import { Button, Group, GroupRow, Hero, Loaded, Section } from '@/components';
import { useT } from '@/lang';
import { ConsentForm } from './ConsentForm';
import { attemptsRefusal, useEkycStanding } from './standing';
import { StepScreen } from './StepScreen';

const STEPS = [
  { name: 'front', icon: 'id-card-outline' },
  { name: 'back', icon: 'card-outline' },
  { name: 'selfie', icon: 'happy-outline' },
  { name: 'confirm', icon: 'checkmark-done-outline' },
] as const;

export function IntroStep({
  renewing,
  onStart,
}: {
  renewing: boolean;
  onStart: () => void;
}): ReactNode {
  const t = useT();
  const query = useEkycStanding();
  return (
    <StepScreen onRefresh={query.refetch}>
      <Hero
        icon="id-card-outline"
        title={t(renewing ? 'identity.register.renewTitle' : 'identity.register.title')}
        subtitle={t('identity.register.subtitle')}
      />
      <Loaded query={query}>
        {standing =>
          standing.consented || attemptsRefusal(standing) ? (
            <>
              <Group>
                {STEPS.map(({ name, icon }) => (
                  <GroupRow key={name} icon={icon} label={t(`identity.register.steps.${name}`)} />
                ))}
              </Group>
              <Button
                label={t('common.continue')}
                needsConnection
                closed={attemptsRefusal(standing)}
                onPress={onStart}
              />
            </>
          ) : (
            <Section icon="hand-left-outline" title={t('identity.consent.title')}>
              <ConsentForm onGiven={onStart} />
            </Section>
          )
        }
      </Loaded>
    </StepScreen>
  );
}
