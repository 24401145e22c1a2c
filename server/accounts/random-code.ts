import { randomInt } from 'node:crypto';

export function randomCode(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
