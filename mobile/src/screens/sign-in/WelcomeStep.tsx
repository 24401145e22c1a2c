import { requestCode } from '@notary/core/contract/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsDemo } from '@/api';
import {
  Button,
  Hero,
  ProblemNotice,
  Row,
  HeroScreen,
  SpecimenPill,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { DemoAccounts } from '../demo/DemoAccounts';
import { SpecimenPeople } from '../demo/SpecimenPeople';
import { ErasedNotice } from '../privacy/ErasedNotice';
import { LanguageChoice } from '../profile/LanguageChoice';

interface Props {
  phone: string;
  onSend: (phone: string) => Promise<void>;
}

export function WelcomeStep({ phone, onSend }: Props): ReactNode {
  const t = useT();
  const isDemo = useIsDemo();
  const form = useForm(requestCode.body, { phone });
  const send = form.submit(body => onSend(body.phone));
  return (
    <HeroScreen onBack={null}>
      <Hero
        icon="ribbon-outline"
        title={t('common.appName')}
        subtitle={t('identity.signIn.tagline')}
      >
        <SpecimenPill />
      </Hero>
      <ErasedNotice />
      <LanguageChoice />
      <SpecimenPeople onRegister={onSend} />
      <TextField
        label={t('common.phone')}
        kind="phone"
        hint={t('identity.signIn.phoneHint')}
        returnKeyType="send"
        onSubmit={send}
        {...form.field('phone')}
      />
      <ProblemNotice error={form.problem} />
      <Button
        label={t('identity.signIn.sendCode')}
        needsConnection
        busy={form.busy}
        onPress={send}
      />
      <Button
        label={t('identity.signIn.verifyDocument')}
        icon="qr-code-outline"
        variant="secondary"
        onPress={() => router.push('/verify')}
      />
      {isDemo && <DemoAccounts />}
      <Row spread wrap>
        <Button
          small
          variant="plain"
          label={t('identity.signIn.terms')}
          onPress={() => router.push('/profile/terms')}
        />
        <Button
          small
          variant="plain"
          label={t('identity.signIn.privacy')}
          onPress={() => router.push('/profile/privacy')}
        />
      </Row>
      <Button
        small
        variant="plain"
        label={t('privacy.receipt.title')}
        onPress={() => router.push('/deletion-receipt')}
      />
    </HeroScreen>
  );
}
