import { DEMO_PIN } from '@notary/core/contract/demo';
import { wordingOf } from '@notary/core/problem';
import { pinWeakness } from '@notary/core/signing/pin';
import { useState, type ReactNode } from 'react';
import { useIsDemo } from '@/api';
import { useProblemText, useT, useWording } from '@/lang';
import { useUser } from '@/stores/session';
import { PinPad } from './PinPad';

interface Props {
  busy?: boolean;
  /** Why the last choice could not be saved. */
  error?: unknown;
  onChosen: (pin: string) => unknown;
}

/** A new PIN, entered twice. A weak one is refused after the first entry. */
export function ChoosePin({ busy, error, onChosen }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const explain = useProblemText();
  const dateOfBirth = useUser()?.dateOfBirth ?? null;
  const demoHint = useIsDemo() ? `\n${t('signing.pin.demoHint', { pin: DEMO_PIN })}` : '';
  const [first, setFirst] = useState<string | null>(null);
  const [fault, setFault] = useState<string | null>(null);

  function takeFirst(pin: string): void {
    const weakness = pinWeakness(pin, dateOfBirth);
    setFault(weakness && say(wordingOf(weakness)));
    if (!weakness) setFirst(pin);
  }

  function takeSecond(pin: string): void {
    setFirst(null);
    if (pin === first) onChosen(pin);
    else setFault(t('signing.pin.differs'));
  }

  return first !== null || busy ? (
    <PinPad prompt={t('signing.pin.repeat')} busy={busy} onPin={takeSecond} />
  ) : (
    <PinPad
      prompt={t('signing.pin.choose')}
      hint={t('signing.pin.chooseHint') + demoHint}
      error={fault ?? (error ? explain(error) : null)}
      onPin={takeFirst}
    />
  );
}
