import type { EventKind } from '@notary/core/cases/events';
import { eq } from 'drizzle-orm';
import type { LoadedCase } from '../../cases/load-case';
import { documents } from '../../drafting/tables';
import type { Db } from '../../platform/database/database';
import type { Round } from '../../signing/load-round';
import { witnessings } from '../../signing/tables';
import type { CaseRecords } from './case-records';
import { sameItems, those } from './fault';

const actOf = (actorId: string | null, at: Date): string => `${actorId} ${at.toISOString()}`;

/** Who signed and who witnessed, and when, are plain columns. The keyed timeline vouches for them. */
export async function signingProblems(
  db: Db,
  theCase: LoadedCase,
  { events }: CaseRecords,
  rounds: Round[],
): Promise<string[]> {
  const told = (...kinds: EventKind[]): string[] =>
    events.flatMap(({ kind, actorId, at }) => (kinds.includes(kind) ? actOf(actorId, at) : []));
  const signed = rounds
    .flatMap(round => round.signatures)
    .flatMap(({ signerId, signedAt }) => (signedAt ? actOf(signerId, signedAt) : []));
  const rows = await db
    .select({ notaryId: witnessings.notaryId, startedAt: witnessings.startedAt })
    .from(witnessings)
    .innerJoin(documents, eq(documents.id, witnessings.documentId))
    .where(eq(documents.caseId, theCase.id));
  const witnessed = rows.map(({ notaryId, startedAt }) => actOf(notaryId, startedAt));

  const standing = rounds.find(({ document }) => ['frozen', 'final'].includes(document.state));
  const isOpen = standing?.document.state === 'frozen';
  const signerIds = standing?.signatures.map(({ signerId }) => signerId);
  const namedIds = [...theCase.parties.map(party => party.userId), theCase.assignedNotary];
  return those([
    [!sameItems(signed, told('signed', 'notarized')), 'has signatures unlike its timeline'],
    [!sameItems(witnessed, told('witnessed')), 'has witnessings unlike its timeline'],
    [isOpen !== (theCase.status === 'awaiting_signatures'), 'has a status unlike its document'],
    [
      signerIds !== undefined && signerIds.join() !== namedIds.join(),
      'has parties or a notary other than its signers',
    ],
  ]);
}
