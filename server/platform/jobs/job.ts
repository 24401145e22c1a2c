import type { Context } from '../context';

export interface Job<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export interface JobHandler {
  name: string;
  /** How many run at once on one server. */
  concurrency: number;
  run(ctx: Context, payload: unknown): Promise<void>;
}

export function defineJob<Payload>(name: string): Job<Payload> {
  return { name };
}

/** A job runs at least once, and again if it throws or its server dies. */
export function handleJob<Payload>(
  { name }: Job<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<void>,
  concurrency = 1,
): JobHandler {
  return { name, concurrency, run: (ctx, payload) => run(ctx, payload as Payload) };
}
