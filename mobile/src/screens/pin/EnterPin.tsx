import { DEMO_PIN } from '@notary/core/contract/demo';
import type { PinState } from '@notary/core/contract/signing';
import { isProblem, wordingOf } from '@notary/core/problem';
import { MAX_PIN_TRIES } from '@notary/core/signing/pin';
import type { ReactNode } from 'react';
import { useIsDemo } from '@/api';
import { Hero, StatusPill } from '@/components';
import { useCountdown } from '@/hooks/use-countdown';
import { useProblemText, useT, useWording } from '@/lang';
import { PinPad } from './PinPad';

interface Props {
  state: PinState;
  prompt: string;
  busy?: boolean;
  error?: unknown;
  onPin: (pin: string) => unknown;
}

/** The pad for an existing PIN with its tries left or, during a lock, the time to wait. */
export function EnterPin({ state: { triesLeft, lockedUntil }, error, ...pad }: Props): ReactNode {
  const t = useT();
  const say = useWording();
  const explain = useProblemText();
  const isDemo = useIsDemo();
  const lock = useCountdown(lockedUntil);

  if (lock.seconds > 0) {
    return (
      <Hero icon="lock-closed" tone="bad" title={say(wordingOf('pin_locked'))}>
        <StatusPill
          tone="bad"
          icon="time"
          label={t('signing.pin.unlocksIn', { time: lock.text })}
        />
      </Hero>
    );
  }
  const hints = [
    !lockedUntil && triesLeft < MAX_PIN_TRIES && t('signing.pin.triesLeft', { tries: triesLeft }),
    isDemo && t('signing.pin.demoHint', { pin: DEMO_PIN }),
  ];
  const standing = error && !isProblem(error, 'pin_locked');
  return (
    <PinPad
      {...pad}
      hint={hints.filter(Boolean).join('\n')}
      error={standing ? explain(error) : null}
    />
  );
}
