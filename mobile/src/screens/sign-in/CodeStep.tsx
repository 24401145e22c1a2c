import { CODE_LENGTH, CodeInput, verifyCode } from '@notary/core/contract/accounts';
import { formatPhone, pickCode } from '@notary/core/formats/person';
import { Problem } from '@notary/core/problem';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api, useAction } from '@/api';
import { Button, Hero, Screen, TextField } from '@/components';
import { useCountdown } from '@/hooks/use-countdown';
import { useProblemText, useT } from '@/lang';
import { deviceIdentity, startSession } from '@/stores/session';
import { DemoSms } from './DemoSms';

export interface SentCode {
  phone: string;
  resendAt: string;
}

interface Props {
  sent: SentCode;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ sent: { phone, resendAt }, onResend, onBack }: Props): ReactNode {
  const t = useT();
  const explain = useProblemText();
  const [code, setCode] = useState('');
  const wait = useCountdown(resendAt);
  const resend = useAction(onResend);
  const signIn = useMutation({
    async mutationFn(typed: string) {
      if (!CodeInput.safeParse(typed).success) throw new Problem('code_invalid');
      const body = { phone, code: typed, ...(await deviceIdentity()) };
      await startSession(await api(verifyCode, { body }));
    },
  });

  /** Autofill, a paste of the whole message and the sixth digit all sign in without another tap. */
  function enter(typed: string): void {
    if (signIn.isPending) return;
    const whole = pickCode(typed, CODE_LENGTH);
    setCode(whole ?? typed);
    if (whole && whole !== code) signIn.mutate(whole);
    else signIn.reset();
  }

  return (
    <Screen onBack={onBack}>
      <Hero
        icon="chatbubble-ellipses-outline"
        title={t('identity.signIn.codeTitle')}
        subtitle={t('identity.signIn.codeSent', { phone: formatPhone(phone) })}
      />
      <TextField
        label={t('identity.signIn.code')}
        kind="code"
        autoFocus
        value={code}
        error={signIn.error && explain(signIn.error)}
        onChange={enter}
      />
      <Button
        label={t('identity.signIn.submit')}
        needsConnection
        busy={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <DemoSms phone={phone} onUse={enter} />
      <Button
        variant="plain"
        label={
          wait.seconds > 0
            ? t('identity.signIn.resendIn', { time: wait.text })
            : t('identity.signIn.resend')
        }
        disabled={wait.seconds > 0}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button variant="plain" label={t('identity.signIn.otherNumber')} onPress={onBack} />
    </Screen>
  );
}
