import { CodeInput } from '@notary/core/contract/accounts';
import { requestPinReset, resetPin } from '@notary/core/contract/signing';
import { isProblem } from '@notary/core/problem';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { api, refreshAll, useCommand } from '@/api';
import { Button, ProblemNotice, Sheet, TextField, toast } from '@/components';
import { useCountdown } from '@/hooks/use-countdown';
import { useForm } from '@/hooks/use-form';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { SelfieStep } from '../identity/SelfieStep';
import { DemoSms } from '../sign-in/DemoSms';
import { ChoosePin } from './ChoosePin';

const CodeForm = z.object({ code: CodeInput });

/** The new PIN, a selfie, and last the code, which lasts the shortest. */
export function ResetPin({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const phone = useUser()?.phone;
  const [pin, setPin] = useState<string | null>(null);
  const [selfieRef, setSelfieRef] = useState<string | null>(null);
  const form = useForm(CodeForm, { code: '' });
  const send = useCommand(requestPinReset, { quiet: true });
  const resend = useCountdown(send.data?.resendAt);

  if (pin === null) {
    return (
      <Sheet visible secret title={t('signing.pin.reset')} onClose={onClose}>
        <ChoosePin onChosen={setPin} />
      </Sheet>
    );
  }
  if (selfieRef === null) {
    const take = async (taken: string): Promise<void> => {
      form.reset();
      setSelfieRef(taken);
      send.mutate({});
    };
    return <SelfieStep onSelfie={take} onClose={onClose} />;
  }

  const submit = form.submit(async ({ code }) => {
    await api(resetPin, { body: { code, selfieRef, pin } });
    await refreshAll();
    toast(t('signing.pin.saved'));
    onClose();
  });
  const selfieSpent =
    isProblem(form.problem) &&
    ['pin_reset_mismatch', 'pin_reset_unavailable', 'selfie_too_old'].includes(form.problem.code);
  return (
    <Sheet visible secret unsaved title={t('signing.pin.reset')} onClose={onClose}>
      <TextField label={t('signing.pin.code')} kind="code" autoFocus {...form.field('code')} />
      {phone && send.isSuccess && <DemoSms phone={phone} onUse={code => form.set('code', code)} />}
      <ProblemNotice error={form.problem ?? send.error} />
      {selfieSpent ? (
        <Button label={t('common.retry')} onPress={() => setSelfieRef(null)} />
      ) : (
        <>
          <Button
            label={t('signing.pin.reset')}
            needsConnection
            busy={form.busy}
            onPress={submit}
          />
          <Button
            variant="plain"
            label={t('signing.pin.resendCode')}
            busy={send.isPending}
            closed={resend.seconds > 0 ? t('signing.pin.unlocksIn', { time: resend.text }) : null}
            onPress={() => send.mutate({})}
          />
        </>
      )}
    </Sheet>
  );
}
