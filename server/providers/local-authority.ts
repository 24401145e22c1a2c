import { setTimeout as sleep } from 'node:timers/promises';
import type { AuthorityAnswer, AuthorityGateway, Submission } from './authority';

export class LocalAuthority implements AuthorityGateway {
  behaviour: 'accept' | 'reject' | 'unreachable' = 'accept';
  readonly records = new Map<string, object>();

  constructor(public delayMs = 0) {}

  async submit({ key, record }: Submission): Promise<AuthorityAnswer> {
    await sleep(this.delayMs);
    if (this.behaviour === 'unreachable') return { result: 'unreachable' };
    if (this.behaviour === 'reject') return { result: 'rejected', code: 'E-SPECIMEN-422' };
    if (!this.records.has(key)) this.records.set(key, record);
    return { result: 'accepted' };
  }
}
