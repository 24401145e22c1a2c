import { randomUUID } from 'expo-crypto';
import { dependsOn, type Batch, type Step } from './batch';
import { sendOutbox } from './send-outbox';
import { changeStep, changeSteps } from './store';

export async function retryStep(batch: Batch, step: Step): Promise<void> {
  // The server drops an upload that waits too long. The photo is still here, so it goes again.
  const photo =
    step.refusal?.code === 'upload_unknown'
      ? step.photo && { uploadKey: randomUUID() }
      : step.photo;
  await changeStep(batch.id, step.id, { refusal: undefined, photo });
  await sendOutbox();
}

/** Drops a refused write and those that need its reply. The rest of the batch goes on. */
export async function leaveOutStep(batch: Batch, step: Step): Promise<void> {
  await changeSteps(batch.id, steps => stepsWithout(steps, step));
  await sendOutbox();
}

export async function discardBatch(batch: Batch): Promise<void> {
  await changeSteps(batch.id, () => []);
  await sendOutbox();
}

export function stepsWithout(steps: Step[], dropped: Step): Step[] {
  const gone = [dropped];
  return steps.filter(step => {
    const goes = gone.some(other => other.id === step.id || dependsOn(step, other));
    if (goes) gone.push(step);
    return !goes;
  });
}
