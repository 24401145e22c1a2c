import type { CallArguments } from '@notary/core/client';
import type { Endpoint, Input, Reply } from '@notary/core/contract/endpoint';
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useProblemText, useT } from '@/lang';
import { refreshUser } from '@/stores/session';
import { toast } from '@/stores/toast';
import { api } from './client';
import { sendOrQueue } from './outbox/queue-writes';
import { rereadReplies } from './query-client';

export interface CommandOptions<Result, Argument = unknown> {
  onSuccess?: (result: Result, argument: Argument) => unknown;
  /** The caller shows a failure itself, in place of the red toast. */
  quiet?: boolean;
}

interface QueuedOptions<E extends Endpoint> extends CommandOptions<Reply<E> | null, Input<E>> {
  label: (input: Input<E>) => string;
  /** What the author typed, shown to them if the queued write is refused. */
  detail?: (input: Input<E>) => string;
  caseId?: string;
}

/** Rereads what is on screen, and the account. A failed read shows on its own screen. */
export async function refreshAll(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  await Promise.allSettled([rereadReplies(), refreshUser()]);
}

/** Work that changes something. It stays pending until the screen shows the change. */
export function useAction<Result, Argument = void>(
  work: (argument: Argument) => Promise<Result>,
  { onSuccess, quiet }: CommandOptions<Result, Argument> = {},
): UseMutationResult<Result, Error, Argument> {
  const explain = useProblemText();
  return useMutation({
    mutationFn: (argument: Argument) => work(argument),
    async onSuccess(result, argument) {
      await refreshAll();
      await onSuccess?.(result, argument);
    },
    async onError(error) {
      if (!quiet) toast(explain(error), 'bad');
      // A refusal often means that the screen is out of date.
      await refreshAll();
    },
  });
}

export function useCommand<E extends Endpoint>(
  endpoint: E,
  options?: CommandOptions<Reply<E>, Input<E>>,
): UseMutationResult<Reply<E>, Error, Input<E>> {
  return useAction((input: Input<E>) => api(endpoint, ...([input] as CallArguments<E>)), options);
}

/** A command that waits in the outbox when the server cannot be reached. Its reply is then null. */
export function useQueuedCommand<E extends Endpoint>(
  endpoint: E,
  { label, detail, caseId, ...options }: QueuedOptions<E>,
): UseMutationResult<Reply<E> | null, Error, Input<E>> {
  const t = useT();
  return useAction(async (input: Input<E>) => {
    const reply = await sendOrQueue(endpoint, input, {
      label: label(input),
      detail: detail?.(input),
      caseId,
    });
    if (reply === null) toast(t('common.queued'), 'caution');
    return reply;
  }, options);
}
