import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Sweep } from '../capability';
import type { Context } from '../context';
import type { JobHandler } from './job';

const IDLE_MS = 500;

/** Runs jobs and sweeps, either continuously or once on demand. */
export class Background {
  readonly #stopping = new AbortController();
  #loops: Promise<void>[] = [];

  constructor(
    private readonly ctx: Context,
    private readonly handlers: JobHandler[],
    private readonly sweeps: Sweep[],
  ) {}

  /** Jobs and sweeps whose names match `held` are left to wait. */
  start(held?: RegExp): void {
    const runs = ({ name }: { name: string }): boolean => !held?.test(name);
    const { ctx } = this;
    setMaxListeners(0, this.#stopping.signal);
    const workers = this.handlers
      .filter(runs)
      .flatMap(handler =>
        Array.from({ length: handler.concurrency }, () =>
          this.repeat(handler.name, IDLE_MS, () => ctx.jobs.runNext(ctx, handler)),
        ),
      );
    const sweepers = this.sweeps
      .filter(runs)
      .map(sweep => this.repeat(sweep.name, sweep.everyMs, () => sweep.run(ctx).then(() => false)));
    this.#loops = [...workers, ...sweepers];
  }

  /** Runs every sweep, then jobs until none waits. */
  async runDue(): Promise<void> {
    for (const sweep of this.sweeps) await sweep.run(this.ctx);
    await this.runJobs();
  }

  /** Runs the jobs of these names, or of all, until none waits. */
  async runJobs(...names: string[]): Promise<void> {
    const handlers = this.handlers.filter(({ name }) => !names.length || names.includes(name));
    for (let busy = true; busy;) {
      busy = false;
      for (const handler of handlers) {
        while (await this.ctx.jobs.runNext(this.ctx, handler)) busy = true;
      }
    }
  }

  /** Lets the work in hand finish. */
  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.all(this.#loops);
  }

  /** `step` tells whether there may be more to do at once. */
  private async repeat(name: string, pauseMs: number, step: () => Promise<boolean>): Promise<void> {
    const { signal } = this.#stopping;
    while (!signal.aborted) {
      const busy = await step().catch((err: unknown) => {
        this.ctx.log.error({ err, task: name }, 'background work failed');
        return false;
      });
      if (!busy) await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
