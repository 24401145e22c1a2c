import { changePin, type PinState } from '@notary/core/contract/signing';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/api';
import { Sheet, toast } from '@/components';
import { useT } from '@/lang';
import { ChoosePin } from './ChoosePin';
import { EnterPin } from './EnterPin';

interface Props {
  state: PinState;
  onClose: () => void;
}

/** The current PIN, then the new one. After a wrong current PIN, only that is asked again. */
export function ChangePinSheet({ state, onClose }: Props): ReactNode {
  const t = useT();
  const [entered, setEntered] = useState<{ currentPin?: string; pin?: string }>({});
  const change = useCommand(changePin, {
    quiet: true,
    onSuccess() {
      toast(t('signing.pin.saved'));
      onClose();
    },
  });

  function take(part: typeof entered): void {
    const { currentPin, pin } = { ...entered, ...part };
    setEntered({ currentPin, pin });
    if (currentPin && pin) change.mutate({ body: { currentPin, pin } });
  }

  return (
    <Sheet visible secret title={t('signing.pin.change')} onClose={onClose}>
      {entered.currentPin && !entered.pin ? (
        <ChoosePin onChosen={pin => take({ pin })} />
      ) : (
        <EnterPin
          state={state}
          prompt={t('signing.pin.enterCurrent')}
          busy={change.isPending}
          error={change.error}
          onPin={currentPin => take({ currentPin })}
        />
      )}
    </Sheet>
  );
}
