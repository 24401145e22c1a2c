import { Problem } from '@notary/core/problem';
import { desc, eq, isNotNull } from 'drizzle-orm';
import { issueRevocationList } from '../pades/revocation-list';
import type { Signer } from '../pades/signing-key';
import { builtInTimestampService, type TimestampService } from '../pades/timestamp-service';
import type { Context } from '../platform/context';
import { found, only, type Db } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { checkOutsideToken, isSoundNow, outsideLists } from './check-trust';
import { openCredential, pathOf } from './credential';
import { authorities, certificates } from './tables';

export interface Authority {
  generation: number;
  issuer: Signer;
}

type AuthorityRow = typeof authorities.$inferSelect;

export async function currentAuthority(ctx: Context, db: Db): Promise<Authority> {
  return openAuthority(ctx, await newestRow(db));
}

/** The roots of this authority and of those before it, in DER. */
export async function trustedRoots(ctx: Context, db: Db): Promise<Buffer[]> {
  const rows = await db.select().from(authorities).orderBy(desc(authorities.generation));
  const roots = rows.map(({ generation, credential }) => {
    const stored = ctx.keys.server.decrypt(authorities.credential, `${generation}`, credential);
    return stored.chain.at(-1) ?? stored.certificate;
  });
  return [...new Set(roots)].map(root => Buffer.from(root, 'base64'));
}

/** The platform's own roots, and those of the operator's timestamp service. */
export async function checkingRoots(ctx: Context, db: Db): Promise<Buffer[]> {
  return [...(await trustedRoots(ctx, db)), ...(ctx.timestamps?.roots ?? [])];
}

/** The operator's service or the built-in one. Any failure is told as `timestamp_failed`. */
export async function timestampService(ctx: Context, db: Db): Promise<TimestampService> {
  const service = ctx.timestamps
    ? checkedService(ctx, ctx.timestamps, await checkingRoots(ctx, db))
    : await builtInService(ctx, await newestRow(db));
  return {
    stamp: digest =>
      service.stamp(digest).catch((cause: unknown) => {
        throw new Problem('timestamp_failed', {}, { cause });
      }),
  };
}

export async function revocationList(ctx: Context, db: Db, generation: number): Promise<Buffer> {
  const rows = await db.select().from(authorities).where(eq(authorities.generation, generation));
  return signList(ctx, await openAuthority(ctx, found(rows)), await loadRevoked(db));
}

/** What a deed must carry to be checked long after its certificates have expired. */
export async function validationData(
  ctx: Context,
  db: Db,
): Promise<{ certificates: Buffer[]; revocationLists: Buffer[] }> {
  const [rows, revoked] = await Promise.all([db.select().from(authorities), loadRevoked(db)]);
  const all = await Promise.all(rows.map(row => openAuthority(ctx, row)));
  const own = await Promise.all(all.map(authority => signList(ctx, authority, revoked)));
  return {
    certificates: [
      ...all.flatMap(({ issuer }) => pathOf(issuer)),
      ...(ctx.timestamps?.roots ?? []),
    ],
    revocationLists: [...own, ...(await outsideLists(ctx)).map(list => list.der)],
  };
}

export function revocationListUrl(ctx: Context, generation: number): string {
  return `${ctx.publicUrl}/ca/${generation}/revoked.crl`;
}

interface Revoked {
  serial: string;
  generation: number;
  revokedAt: Date;
}

async function loadRevoked(db: Db): Promise<Revoked[]> {
  const rows = await db.select().from(certificates).where(isNotNull(certificates.revokedAt));
  return rows.flatMap(({ revokedAt, ...row }) => (revokedAt ? { ...row, revokedAt } : []));
}

function signList(ctx: Context, authority: Authority, all: Revoked[]): Promise<Buffer> {
  const revoked = all.filter(({ generation }) => generation === authority.generation);
  return issueRevocationList(authority.issuer, { revoked, now: ctx.clock.now() });
}

const selectNewest = prepared(db =>
  db.select().from(authorities).orderBy(desc(authorities.generation)).limit(1),
);

async function newestRow(db: Db): Promise<AuthorityRow> {
  return only(await selectNewest(db, {}));
}

async function openAuthority(ctx: Context, row: AuthorityRow): Promise<Authority> {
  const { generation, credential } = row;
  const stored = ctx.keys.server.decrypt(authorities.credential, `${generation}`, credential);
  return { generation, issuer: await openCredential(ctx, stored) };
}

async function builtInService(ctx: Context, row: AuthorityRow): Promise<TimestampService> {
  const column = authorities.timestampCredential;
  const stored = ctx.keys.server.decrypt(column, `${row.generation}`, row.timestampCredential);
  const stamper = await openCredential(ctx, stored);
  if (!(await isSoundNow(ctx, stamper, 'timestamp'))) throw new Problem('authority_expired');
  return builtInTimestampService(stamper, ctx.clock);
}

function checkedService(
  ctx: Context,
  service: TimestampService,
  roots: Buffer[],
): TimestampService {
  return {
    async stamp(digest) {
      const token = await service.stamp(digest);
      await checkOutsideToken(ctx, token, roots);
      return token;
    },
  };
}
