import { afterEach, expect, test, vi } from 'vitest';
import { askPopulation } from './ask-population';

afterEach(() => vi.useRealTimers());

test('a population database that stays silent for twenty seconds is unavailable', async () => {
  vi.useFakeTimers();
  const ctx = { population: { check: () => new Promise(() => {}) }, log: { warn: vi.fn() } };
  const person = { idNumber: '000190111111', fullName: 'TRẦN THỊ HÒA', dateOfBirth: '1990-02-03' };
  const answer = askPopulation(ctx, person, null);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await answer).toEqual({ result: 'unavailable' });
});
