import { endpoint } from '@notary/core/contract/endpoint';
import { uploadPhoto } from '@notary/core/contract/uploads';
import type { ErrorCode } from '@notary/core/errors/codes';
import { isProblem, Problem } from '@notary/core/problem';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { vault } from '@/stores/vault';
import { call } from '../client';
import { checkServer } from '../connection';
import { rereadReplies } from '../query-client';
import { inputOf, nextStep, type Batch, type Step } from './batch';
import { changeStep, photoName, unsentBatches, useOutboxStore } from './store';

const AnyReply = z.object({ id: z.string().optional() });
const PASSING: ErrorCode[] = ['offline', 'signed_out', 'device_unknown', 'rate_limited'];

let running: Promise<void> = Promise.resolve();

/** Sends all that can be sent, oldest first. It stops, losing nothing, when the line drops. */
export function sendOutbox(): Promise<void> {
  running = running.then(drain, drain);
  return running;
}

async function drain(): Promise<void> {
  let next = nextStep(unsentBatches());
  if (!next || !onlineManager.isOnline()) return;
  useOutboxStore.setState({ sending: true });
  try {
    for (; next; next = nextStep(unsentBatches())) {
      const outcome = await sendStep(next.batch, next.step).catch(asRefusal);
      if (!outcome) break;
      await changeStep(next.batch.id, next.step.id, outcome);
    }
  } finally {
    useOutboxStore.setState({ sending: false });
  }
  await rereadReplies();
}

async function sendStep(batch: Batch, step: Step): Promise<Partial<Step>> {
  const { method, path, photo } = step;
  const input = inputOf(step, batch);
  if (photo)
    input.body = { fileRef: photo.fileRef ?? (await uploadPage(batch, step, photo.uploadKey)) };
  const route = endpoint({
    method,
    path,
    summary: step.label,
    access: 'verified',
    reply: AnyReply,
  });
  const reply = await call(route, input, { idempotencyKey: step.id });
  return { sent: true, replyId: reply.id };
}

async function uploadPage(batch: Batch, step: Step, uploadKey: string): Promise<string> {
  const file = await vault.read(photoName(step)).catch(() => null);
  if (!file) throw new Problem('photo_damaged');
  const { fileRef } = await call(
    uploadPhoto,
    { query: { purpose: 'page' }, file },
    { idempotencyKey: uploadKey },
  );
  await changeStep(batch.id, step.id, { photo: { uploadKey, fileRef } });
  return fileRef;
}

/** Null when the write is not at fault and only has to wait. */
async function asRefusal(error: unknown): Promise<Partial<Step> | null> {
  if (!isProblem(error) || PASSING.includes(error.code)) return null;
  // A proxy's error page means an outage, unless the server answers everything else.
  if (error.code === 'bad_reply') await checkServer();
  if (!onlineManager.isOnline()) return null;
  return { refusal: error.toDocument('en') };
}
