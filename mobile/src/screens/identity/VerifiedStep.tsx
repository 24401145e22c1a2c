import type { User } from '@notary/core/contract/user';
import { formatDay } from '@notary/core/time';
import type { ReactNode } from 'react';
import { Button, Card, Fact, MaskedId, HeroScreen, Section } from '@/components';
import { useT } from '@/lang';
import { goHome } from '@/navigation/go';
import { OutcomeHero } from './OutcomeHero';

export function VerifiedStep({
  user: { fullName, idNumber, dateOfBirth, address },
}: {
  user: User;
}): ReactNode {
  const t = useT();
  return (
    <HeroScreen onBack={goHome} footer={<Button label={t('common.continue')} onPress={goHome} />}>
      <OutcomeHero result="match" />
      <Section icon="person-outline" title={t('identity.outcome.details')}>
        <Card>
          <Fact label={t('common.fullName')} value={fullName} />
          <Fact label={t('common.idNumber')}>{idNumber && <MaskedId value={idNumber} />}</Fact>
          <Fact label={t('common.dateOfBirth')} value={dateOfBirth && formatDay(dateOfBirth)} />
          <Fact label={t('common.address')} value={address} />
        </Card>
      </Section>
    </HeroScreen>
  );
}
