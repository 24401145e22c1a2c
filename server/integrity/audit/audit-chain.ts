import type { EventKind } from '@notary/core/cases/events';
import type { CaseStatus } from '@notary/core/model';
import type { LoadedCase } from '../../cases/load-case';
import { headProof, linkHash } from '../../cases/record-event';
import type { Context } from '../../platform/context';
import type { CaseRecords } from './case-records';
import { those } from './fault';

/** The steps that cannot be undone, latest first. */
const FINAL_STEPS: [EventKind, CaseStatus][] = [
  ['archived', 'archived'],
  ['notarized', 'notarized'],
  ['cancelled', 'cancelled'],
  ['refused', 'cancelled'],
];

/** The head is a keyed hash, so a chain that was rewritten or cut short shows too. */
export function chainProblems(ctx: Context, { events, head }: CaseRecords): string[] {
  const broken = events.findIndex(
    (event, index) =>
      event.sequence !== index + 1 ||
      event.hash !== linkHash(events[index - 1]?.hash ?? null, event),
  );
  const last = events.at(-1);
  return those([
    [broken >= 0, `has a timeline that breaks at step ${broken + 1}`],
    [!last || head?.proof !== headProof(ctx, last.hash), 'has a timeline whose end was changed'],
  ]);
}

export function statusProblems({ status }: LoadedCase, { events }: CaseRecords): string[] {
  const reached = FINAL_STEPS.find(([kind]) => events.some(event => event.kind === kind))?.[1];
  const isFinal = FINAL_STEPS.some(([, finalStatus]) => finalStatus === status);
  const agrees = reached ? reached === status : !isFinal;
  return those([[!agrees, `is ${status}, which its timeline does not show`]]);
}
