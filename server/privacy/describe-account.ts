import type { Paged } from '@notary/core/contract/shapes';
import type { Actor } from '@notary/core/policy';
import { eq } from 'drizzle-orm';
import { describeUser } from '../accounts/describe-user';
import { listDevices } from '../accounts/devices';
import { readPerson } from '../accounts/people';
import { readInbox } from '../alerts/inbox';
import { parties } from '../cases/tables';
import { identityChecks, identityPhotos } from '../identity/tables';
import { listPaperViews } from '../offices/paper-views';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { certificates } from '../signing/tables';
import { uploads } from '../uploads/tables';
import { listConsents } from './consents';
import { listDeletionRequests } from './deletion-requests';

/** All that is held about a person outside their cases, without keys and tokens. */
export async function describeAccount(ctx: Context, actor: Actor): Promise<object> {
  const { db } = ctx;
  const { id } = actor;
  const person = await readPerson(ctx, db, id);
  const { serial, issuedAt, expiresAt, revokedAt } = certificates;
  const { createdAt, result, notaryId } = identityChecks;
  return {
    account: { ...(await describeUser(ctx, db, person, actor)), unit: person.unit },
    identity: person.identity,
    ...(await listConsents(db, id)),
    identityChecks: await db
      .select({ createdAt, result, notaryId })
      .from(identityChecks)
      .where(eq(identityChecks.userId, id))
      .orderBy(createdAt),
    devices: await listDevices(ctx, actor),
    certificates: await db
      .select({ serial, issuedAt, expiresAt, revokedAt })
      .from(certificates)
      .where(eq(certificates.ownerId, id))
      .orderBy(issuedAt),
    alerts: await everyPage(cursor => readInbox(db, id, cursor)),
    paperViews: await everyPage(cursor => listPaperViews(ctx, id, cursor)),
    deletionRequests: await listDeletionRequests(ctx, id),
  };
}

/** The person's card and face wherever they are kept, and their unused uploads, with a file name. */
export async function listOwnPhotos(
  db: Db,
  userId: string,
): Promise<{ name: string; fileRef: string }[]> {
  const kept = await db.select().from(identityPhotos).where(eq(identityPhotos.userId, userId));
  const unused = await db.select().from(uploads).where(eq(uploads.userId, userId));
  const places = await db.select().from(parties).where(eq(parties.userId, userId));
  return [
    ...kept.map(({ kind, fileRef }) => ({ name: `identity/${kind}.jpg`, fileRef })),
    ...places.flatMap(({ caseId, cardRef, selfieRef }) =>
      Object.entries({ card: cardRef, selfie: selfieRef }).flatMap(([kind, fileRef]) =>
        fileRef ? { name: `cases/${caseId}/${kind}.jpg`, fileRef } : [],
      ),
    ),
    ...unused.map(({ fileRef }) => ({ name: `uploads/${fileRef}.jpg`, fileRef })),
  ];
}

async function everyPage<T>(read: (cursor: string | undefined) => Promise<Paged<T>>): Promise<T[]> {
  const all: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    all.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return all;
}
