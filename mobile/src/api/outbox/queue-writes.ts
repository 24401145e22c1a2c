import type { CallArguments } from '@notary/core/client';
import { addPage } from '@notary/core/contract/cases';
import type { Endpoint, Input, Reply } from '@notary/core/contract/endpoint';
import { Problem } from '@notary/core/problem';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { vault } from '@/stores/vault';
import { api, isUnanswered } from '../client';
import { caseOf, standInFor, stateOf, Step, type Batch, type BatchState } from './batch';
import { sendOutbox } from './send-outbox';
import { addBatch, photoName, unsentBatches, useOutboxStore } from './store';

type Described = Pick<Step, 'label' | 'detail' | 'needsAll'>;

export interface BatchBuilder {
  /** `id` stands in for the id in this write's reply, for use in later writes of the batch. */
  add<E extends Endpoint>(endpoint: E, input: Input<E>, described: Described): { id: string };
  addPage(caseId: string, photo: { bytes: Uint8Array }, described: Described): { id: string };
}

export interface Queued {
  id: string;
  /** How things stand after the first try to send it. */
  settled: Promise<{ state: BatchState; caseId: string | null }>;
}

/** Stores the writes on the device, all or none, and starts sending them. */
export async function queueWrites(
  about: Pick<Batch, 'label' | 'caseId'>,
  build: (batch: BatchBuilder) => void,
): Promise<Queued> {
  const steps: Step[] = [];
  const photos = new Map<Step, Uint8Array>();
  const push = (step: Step): { id: string } => {
    steps.push(step);
    return { id: standInFor(step) };
  };
  build({
    add: (endpoint, input, described) => push(stepOf(endpoint, input, described)),
    addPage(id, { bytes }, described) {
      const step = {
        ...stepOf(addPage, { params: { id } }, described),
        photo: { uploadKey: randomUUID() },
      };
      photos.set(step, bytes);
      return push(step);
    },
  });

  const batch = { ...about, id: randomUUID(), steps };
  if (steps.length === 0) {
    return {
      id: batch.id,
      settled: Promise.resolve({ state: 'sent', caseId: about.caseId ?? null }),
    };
  }
  for (const [step, bytes] of photos) await vault.write(photoName(step), bytes);
  return { id: batch.id, settled: follow(await addBatch(batch)) };
}

/** Sends one write now, or queues it under the same key and returns null. */
export async function sendOrQueue<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { caseId, ...described }: Described & Pick<Batch, 'caseId'>,
): Promise<Reply<E> | null> {
  const step = stepOf(endpoint, input, described);
  // Bad input is refused now, while its author is still looking at the form.
  const checked = endpoint.body?.safeParse(step.input.body ?? {});
  if (checked?.error) throw Problem.fromIssues(checked.error.issues);

  // It must not overtake an earlier write to the same case.
  const behind = (): boolean =>
    unsentBatches().some(
      batch => stateOf(batch) === 'queued' && caseOf(batch) === (caseId ?? null),
    );
  if (behind()) await sendOutbox();
  if (onlineManager.isOnline() && !behind()) {
    try {
      return await api(endpoint, ...([input, { idempotencyKey: step.id }] as CallArguments<E>));
    } catch (error) {
      if (!isUnanswered(error)) throw error;
    }
  }
  await addBatch({ id: randomUUID(), label: described.label, caseId, steps: [step] });
  return null;
}

function stepOf({ method, path }: Endpoint, input: unknown, described: Described): Step {
  return Step.parse({ ...described, id: randomUUID(), method, path, input, sent: false });
}

async function follow(batch: Batch): Queued['settled'] {
  let latest = batch;
  const stop = useOutboxStore.subscribe(({ batches }) => {
    latest = batches.find(({ id }) => id === batch.id) ?? latest;
  });
  // The batch is stored, so whatever goes wrong now only leaves it queued.
  await Promise.allSettled([sendOutbox()]);
  stop();
  return { state: stateOf(latest), caseId: caseOf(latest) };
}
