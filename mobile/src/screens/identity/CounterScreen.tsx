import { verifyAtCounter, type CheckOutcome } from '@notary/core/contract/identity';
import { useState, type ReactNode } from 'react';
import { api } from '@/api';
import {
  Button,
  Checkbox,
  DateField,
  NeedsConnection,
  ProblemNotice,
  HeroScreen,
  SettingsScreen,
  Text,
  TextField,
} from '@/components';
import { useBlockScreenshots } from '@/device/screen-capture';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { DetailsFields, typedDetails } from './DetailsFields';
import { OutcomeHero } from './OutcomeHero';
import { OutcomeNotice } from './OutcomeNotice';

/** Where a notary verifies a person who stands before them. */
export function CounterScreen(): ReactNode {
  useBlockScreenshots();
  const t = useT();
  const form = useForm(verifyAtCounter.body, {
    code: '',
    ...typedDetails(),
    issuedOn: '',
    expiresOn: '',
    faceCompared: false,
  });
  const [outcome, setOutcome] = useState<CheckOutcome | null>(null);

  const submit = form.submit(async body => {
    setOutcome(null);
    const reply = await api(verifyAtCounter, { body });
    if (reply.result === 'match') form.reset();
    setOutcome(reply);
  });

  if (outcome?.result === 'match') {
    return (
      <HeroScreen
        footer={<Button label={t('identity.counter.next')} onPress={() => setOutcome(null)} />}
      >
        <OutcomeHero result="match" subtitle={t('identity.counter.verified')} />
      </HeroScreen>
    );
  }
  return (
    <SettingsScreen title={t('identity.counter.title')} unsaved={form.dirty}>
      <NeedsConnection />
      <Text variant="small" muted>
        {t('identity.counter.intro')}
      </Text>
      <TextField label={t('identity.counter.code')} kind="digits" {...form.field('code')} />
      <DetailsFields form={form} />
      <DateField label={t('identity.counter.issuedOn')} {...form.field('issuedOn')} />
      <DateField label={t('identity.counter.expiresOn')} {...form.field('expiresOn')} />
      <Checkbox
        label={t('identity.counter.compared')}
        detail={t('identity.counter.comparedHint')}
        {...form.field('faceCompared')}
      />
      <OutcomeNotice outcome={outcome} />
      <ProblemNotice error={form.problem} />
      <Button
        label={t('identity.counter.submit')}
        needsConnection
        busy={form.busy}
        onPress={submit}
      />
    </SettingsScreen>
  );
}
