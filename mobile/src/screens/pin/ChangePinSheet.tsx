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

/** The current PIN is asked last, so that a slip in it does not lose the new one. */
export function ChangePinSheet({ state, onClose }: Props): ReactNode {
  const t = useT();
  const [pin, setPin] = useState<string | null>(null);
  const change = useCommand(changePin, {
    quiet: true,
    onSuccess() {
      toast(t('signing.pin.saved'));
      onClose();
    },
  });
  return (
    <Sheet visible title={t('signing.pin.change')} onClose={onClose}>
      {pin === null ? (
        <ChoosePin onChosen={setPin} />
      ) : (
        <EnterPin
          state={state}
          prompt={t('signing.pin.enterCurrent')}
          busy={change.isPending}
          error={change.error}
          onPin={currentPin => change.mutate({ body: { currentPin, pin } })}
        />
      )}
    </Sheet>
  );
}
