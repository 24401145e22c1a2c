import { createCase } from '@notary/core/contract/cases';
import { ProblemDocument } from '@notary/core/problem';
import { z } from 'zod';

export const Step = z.object({
  /** Also the write's idempotency key, so that sending it again never repeats its effect. */
  id: z.string(),
  label: z.string(),
  detail: z.string().optional(),
  method: z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  input: z.looseObject({ body: z.unknown().optional() }),
  /** A page is uploaded first, under a key of its own. */
  photo: z.object({ uploadKey: z.string(), fileRef: z.string().optional() }).optional(),
  /** It waits until every earlier write to its case has been sent or left out. */
  needsAll: z.boolean().optional(),
  sent: z.boolean(),
  replyId: z.string().optional(),
  refusal: ProblemDocument.optional(),
});
export type Step = z.infer<typeof Step>;

/** Writes that the user made in one go, such as a request with its parties and pages. */
export const Batch = z.object({
  id: z.string(),
  position: z.number(),
  label: z.string(),
  caseId: z.string().optional(),
  steps: z.array(Step),
});
export type Batch = z.infer<typeof Batch>;

export type BatchState = 'sent' | 'queued' | 'refused';

/** Stands in for the id in a step's reply, until the server has given one. */
export function standInFor(step: Step): string {
  return `queued:${step.id}`;
}

export function dependsOn(step: Step, earlier: Step): boolean {
  return JSON.stringify(step.input).includes(JSON.stringify(standInFor(earlier)));
}

export function inputOf(step: Step, { steps }: Batch): Step['input'] {
  const ids = new Map<unknown, unknown>(steps.map(other => [standInFor(other), other.replyId]));
  return JSON.parse(JSON.stringify(step.input), (_, value: unknown) => ids.get(value) ?? value);
}

export function caseOf({ caseId, steps }: Batch): string | null {
  return caseId ?? steps.find(({ path }) => path === createCase.path)?.replyId ?? null;
}

export function stateOf({ steps }: Batch): BatchState {
  if (steps.every(({ sent }) => sent)) return 'sent';
  return steps.some(({ refusal }) => refusal) ? 'refused' : 'queued';
}

/** The oldest write that can go now. A refused one holds up only those that need it. */
export function nextStep(batches: Batch[]): { batch: Batch; step: Step } | null {
  for (const [position, batch] of batches.entries()) {
    const caseId = caseOf(batch);
    const behindOthers = batches
      .slice(0, position)
      .some(other => caseId && caseOf(other) === caseId);
    const step = batch.steps.find((candidate, index) => {
      if (candidate.sent || candidate.refusal) return false;
      const unsent = batch.steps.slice(0, index).filter(({ sent }) => !sent);
      if (candidate.needsAll) return unsent.length === 0 && !behindOthers;
      return !unsent.some(earlier => dependsOn(candidate, earlier));
    });
    if (step) return { batch, step };
  }
  return null;
}
