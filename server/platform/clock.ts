import type { Clock } from '@notary/core/time';

export const systemClock: Clock = { now: () => new Date() };

/** A running clock that the demo and the tests can move. */
export class MovableClock implements Clock {
  constructor(public offsetMs = 0) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  set(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
