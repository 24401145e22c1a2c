import { randomUUID } from 'node:crypto';
import type { SignerRole } from '@notary/core/model';
import { Problem } from '@notary/core/problem';
import { and, eq } from 'drizzle-orm';
import { readPerson } from '../accounts/people';
import type { LoadedCase } from '../cases/load-case';
import { documents } from '../drafting/tables';
import { NOTARY_SLOT, partySlot } from '../pades/layout';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { signatures } from './tables';

interface Place {
  signerId: string | null;
  role: SignerRole;
  slot: string;
  signerName: string | undefined;
}

/** Asks each party of a locked case, and its notary, to sign the frozen document. */
export async function openRound(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  document: { id: string },
): Promise<void> {
  const { assignedNotary, parties, key } = theCase;
  const notary = assignedNotary === null ? null : await readPerson(ctx, tx, assignedNotary);
  const places: Place[] = [
    ...parties.map(({ userId, identity }, index): Place => {
      const slot = partySlot(index + 1);
      return { signerId: userId, role: 'party', slot, signerName: identity?.fullName };
    }),
    {
      signerId: assignedNotary,
      role: 'notary',
      slot: NOTARY_SLOT,
      signerName: notary?.identity?.fullName,
    },
  ];
  const rows = places.map(({ signerId, signerName, ...place }, position) => {
    if (!signerId || !signerName) throw new Problem('identity_unverified');
    const id = randomUUID();
    const details = key.encrypt(signatures.details, id, { signerName });
    const status = 'requested' as const;
    return { ...place, id, documentId: document.id, signerId, position, status, details };
  });
  await tx.insert(signatures).values(rows);
}

/** Ends a locked case's round, if it has one, and keeps it as history. The caller moves the case. */
export async function voidRound(_: Context, tx: Tx, theCase: LoadedCase): Promise<void> {
  await tx
    .update(documents)
    .set({ state: 'void' })
    .where(and(eq(documents.caseId, theCase.id), eq(documents.state, 'frozen')));
}
