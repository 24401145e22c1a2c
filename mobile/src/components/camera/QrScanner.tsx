import { SECOND } from '@notary/core/time';
import { useRef, type ReactNode } from 'react';
import { tapFeedback } from '@/device/haptics';
import { useProblemText } from '@/lang';
import { toast } from '@/stores/toast';
import { CameraStage } from './CameraStage';

/** A code in view is read many times a second. */
const PAUSE = 2 * SECOND;

interface Props {
  visible: boolean;
  title: string;
  hint: string;
  /** To refuse a code, throw or return the words to show. Scanning then goes on. */
  onCode: (text: string) => unknown;
  onClose: () => void;
}

export function QrScanner({ visible, onCode, ...stage }: Props): ReactNode {
  const explain = useProblemText();
  const paused = useRef(false);

  async function handle(text: string): Promise<void> {
    if (paused.current) return;
    paused.current = true;
    const refusal = await Promise.resolve(text).then(onCode).catch(explain);
    if (typeof refusal === 'string') toast(refusal, 'bad');
    else tapFeedback();
    setTimeout(() => (paused.current = false), PAUSE);
  }

  return (
    visible && (
      <CameraStage {...stage} shape="square" facing="back" onCode={text => void handle(text)} />
    )
  );
}
