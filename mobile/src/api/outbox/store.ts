import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { vault } from '@/stores/vault';
import { Batch, caseOf, stateOf, type Step } from './batch';

export const OUTBOX = 'outbox.';
const BATCHES = `${OUTBOX}batch.`;
const PHOTOS = `${OUTBOX}photo.`;

export const useOutboxStore = create<{ batches: Batch[]; sending: boolean }>(() => ({
  batches: [],
  sending: false,
}));

let lastChange: Promise<unknown> = Promise.resolve();

export function useOutbox(caseId?: string): Batch[] {
  return useOutboxStore(
    useShallow(({ batches }) => batches.filter(batch => !caseId || caseOf(batch) === caseId)),
  );
}

export function unsentBatches(): Batch[] {
  return useOutboxStore.getState().batches;
}

export function photoName(step: Step): string {
  return PHOTOS + step.id;
}

export async function loadOutbox(): Promise<void> {
  const stored = await Promise.all(
    (await vault.list(BATCHES)).map(name => vault.readJson(name, Batch)),
  );
  const batches = stored.filter(batch => batch !== null).sort((a, b) => a.position - b.position);
  useOutboxStore.setState({ batches });

  // Photos of a batch that a kill cut short, before it was stored or after it was sent.
  const wanted = new Set(batches.flatMap(({ steps }) => steps.map(photoName)));
  await Promise.all((await vault.list(PHOTOS)).filter(name => !wanted.has(name)).map(vault.remove));
}

export function forgetOutbox(): void {
  useOutboxStore.setState({ batches: [] });
}

export function addBatch(batch: Omit<Batch, 'position'>): Promise<Batch> {
  return inTurn(async () => {
    const added = { ...batch, position: (unsentBatches().at(-1)?.position ?? 0) + 1 };
    await vault.writeJson(BATCHES + added.id, added);
    useOutboxStore.setState(({ batches }) => ({ batches: [...batches, added] }));
    return added;
  });
}

/** Stores the change before it shows. A batch with nothing left to send leaves the device. */
export function changeSteps(batchId: string, change: (steps: Step[]) => Step[]): Promise<void> {
  return inTurn(async () => {
    const before = unsentBatches().find(({ id }) => id === batchId);
    if (!before) return;
    const after = { ...before, steps: change(before.steps) };
    const finished = stateOf(after) === 'sent';
    await (finished ? vault.remove(BATCHES + batchId) : vault.writeJson(BATCHES + batchId, after));

    useOutboxStore.setState(({ batches }) => ({
      batches: batches.map(batch => (batch === before ? after : batch)),
    }));
    if (finished)
      useOutboxStore.setState(({ batches }) => ({
        batches: batches.filter(batch => batch !== after),
      }));

    const waiting = new Set(after.steps.filter(({ sent }) => !sent).map(({ id }) => id));
    const done = before.steps.filter(({ id, photo, sent }) => photo && !sent && !waiting.has(id));
    await Promise.all(done.map(step => vault.remove(photoName(step))));
  });
}

export function changeStep(batchId: string, stepId: string, change: Partial<Step>): Promise<void> {
  return changeSteps(batchId, steps =>
    steps.map(step => (step.id === stepId ? { ...step, ...change } : step)),
  );
}

/** The sender and the user both change batches, and neither may overwrite the other. */
function inTurn<T>(change: () => Promise<T>): Promise<T> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => undefined);
  return result;
}
