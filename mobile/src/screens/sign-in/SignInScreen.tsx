import { requestCode } from '@notary/core/contract/accounts';
import { isProblem } from '@notary/core/problem';
import { useState, type ReactNode } from 'react';
import { api } from '@/api';
import { CodeStep, type SentCode } from './CodeStep';
import { WelcomeStep } from './WelcomeStep';

export function SignInScreen(): ReactNode {
  const [sent, setSent] = useState<SentCode | null>(null);
  const [lastPhone, setLastPhone] = useState('');

  async function send(phone: string): Promise<void> {
    const { resendAt } = await api(requestCode, { body: { phone } }).catch((error: unknown) => {
      // The code of a moment ago still works, so the user goes on to enter it.
      const retryAt = isProblem(error, 'code_too_soon') && error.details.retryAt;
      if (!retryAt) throw error;
      return { resendAt: retryAt };
    });
    setLastPhone(phone);
    setSent({ phone, resendAt });
  }

  return sent ? (
    <CodeStep
      key={sent.resendAt}
      sent={sent}
      onResend={() => send(sent.phone)}
      onBack={() => setSent(null)}
    />
  ) : (
    <WelcomeStep phone={lastPhone} onSend={send} />
  );
}
