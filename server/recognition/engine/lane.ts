import { Tinypool } from 'tinypool';

export interface LaneOptions {
  /** The worker's entry file. */
  filename: string;
  threads: number;
  /** A task that runs longer loses its thread. The wait for a thread does not count. */
  timeLimitMs: number;
}

/** Threads beyond the first give their memory back after this long without work. */
const IDLE_MS = 300_000;
/** A page that needs more fails alone, before it can take the server's memory. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 320, maxYoungGenerationSizeMb: 16 };

/** Worker threads, started on first use, and the queue in front of them. */
export class Lane {
  private pool: Tinypool | undefined;
  private running = 0;
  private closed = false;
  private readonly waiting = { urgent: [] as (() => void)[], ordinary: [] as (() => void)[] };

  constructor(private readonly options: LaneOptions) {}

  /** Calls an export of the worker. A crash or a timeout fails this task and no other. */
  async run<Result>(name: string, input: unknown, urgent = false): Promise<Result> {
    const { filename, threads, timeLimitMs } = this.options;
    if (this.running < threads) this.running++;
    else await new Promise<void>(start => this.waiting[urgent ? 'urgent' : 'ordinary'].push(start));
    try {
      if (this.closed) throw new Error('Recognition has been shut down.');
      this.pool ??= new Tinypool({
        filename,
        minThreads: 1,
        maxThreads: threads,
        idleTimeout: IDLE_MS,
        resourceLimits: HEAP_LIMITS,
      });
      const signal = AbortSignal.timeout(timeLimitMs);
      return (await this.pool.run(input, { name, signal })) as Result;
    } catch (error) {
      // WebAssembly that has failed once may be left unusable, so the next task gets a new thread.
      if (!this.closed) await this.pool?.recycleWorkers();
      throw error;
    } finally {
      const next = this.waiting.urgent.shift() ?? this.waiting.ordinary.shift();
      if (next) next();
      else this.running--;
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.pool?.destroy();
  }
}
