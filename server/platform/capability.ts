import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Route } from './http/route';
import type { JobHandler } from './jobs/job';
import type { EntryReplay } from './journal/entry';

/** Acts on rows that are due by the injected clock. Several servers may run it at once. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}

/** What one folder of the server adds to it. */
export interface Capability {
  routes?: Route[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  replays?: EntryReplay[];
  /** Runs once before the server takes requests. */
  prepare?(ctx: Context): Promise<void>;
  /** For web pages and their assets, which are not part of the API. */
  mountPages?(app: FastifyInstance, ctx: Context): Promise<void>;
}
