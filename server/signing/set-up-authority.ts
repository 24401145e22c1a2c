import { X509Certificate, createPrivateKey, type KeyObject } from 'node:crypto';
import { BitString } from 'asn1js';
import { and, eq, lt, max, notExists } from 'drizzle-orm';
import { createRootCertificate, fromPem, issueCertificate } from '../pades/certificates';
import { OID } from '../pades/oids';
import type { Signer } from '../pades/signing-key';
import { extensionOf, parseCertificate } from '../pades/verify/parsed-certificate';
import type { Context } from '../platform/context';
import { only } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';
import { revocationListUrl } from './authority';
import { chainFindings } from './check-trust';
import { pathOf, toCredential } from './credential';
import { keyHolder } from './key-holder';
import { authorities, certificates } from './tables';

const CRL_SIGN = 0b0000_0010;
const ROOT_NAME = 'Digital Notarization Platform Root CA';
const TIMESTAMP_NAME = 'Digital Notarization Platform Timestamps';

/** Gives a new database a root of its own. Of servers that start together, one's root is kept. */
export async function prepareAuthority(ctx: Context): Promise<void> {
  if ((await ctx.db.$count(authorities)) > 0) return;
  const { handle, publicKey, key } = await keyHolder(ctx).create();
  const { certificate } = await createRootCertificate(key, {
    commonName: ROOT_NAME,
    publicKey,
    specimen: ctx.mode === 'demo',
    now: ctx.clock.now(),
  });
  const row = await authorityRow(ctx, 1, handle, { key, certificate, chain: [] });
  await ctx.db.insert(authorities).values(row).onConflictDoNothing();
}

export interface OperatorAuthority {
  privateKeyPem: string;
  /** The issuing certificate first, the root last. */
  certificatesPem: string;
}

/**
 * Makes the operator's CA the issuer of all later certificates. An earlier authority stays trusted
 * only if it has issued one.
 */
export async function importAuthority(ctx: Context, given: OperatorAuthority): Promise<void> {
  const [certificate, ...chain] = fromPem(given.certificatesPem);
  if (!certificate) throw new OperatorError('The certificate file holds no PEM certificate.');
  const privateKey = readPrivateKey(given.privateKeyPem);
  const fault = faultOf(privateKey, certificate, chain, ctx.clock.now());
  if (fault) throw new OperatorError(fault);

  const pkcs8 = privateKey.export({ type: 'pkcs8', format: 'der' });
  const { handle, key } = await keyHolder(ctx).adopt(pkcs8);
  await ctx.db.transaction(async tx => {
    const { last } = only(await tx.select({ last: max(authorities.generation) }).from(authorities));
    const row = await authorityRow(ctx, (last ?? 0) + 1, handle, { key, certificate, chain });
    await tx.insert(authorities).values(row);
    const issued = tx
      .select()
      .from(certificates)
      .where(eq(certificates.generation, authorities.generation));
    await tx
      .delete(authorities)
      .where(and(lt(authorities.generation, row.generation), notExists(issued)));
  });
}

function readPrivateKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    throw new OperatorError('The key file holds no PEM private key without a passphrase.');
  }
}

function faultOf(key: KeyObject, certificate: Buffer, chain: Buffer[], now: Date): string | null {
  const own = new X509Certificate(certificate);
  const path = [own, ...chain.map(issuer => new X509Certificate(issuer))];
  const { modulusLength = 0, namedCurve } = key.asymmetricKeyDetails ?? {};
  if (namedCurve !== 'prime256v1' && !(key.asymmetricKeyType === 'rsa' && modulusLength >= 2048)) {
    return 'The key must be ECDSA P-256, or RSA of 2048 bits or more.';
  }
  if (!own.checkPrivateKey(key)) return 'The key does not belong to the first certificate.';
  if (path.some(link => !link.ca)) return 'Every certificate in the file must be that of a CA.';
  if (path.some(link => now < new Date(link.validFrom) || now > new Date(link.validTo))) {
    return 'A certificate in the file has expired or is not yet valid.';
  }
  if (!signsLists(certificate)) {
    return 'The issuing certificate must be allowed to sign revocation lists (cRLSign).';
  }
  return path.every((link, index) => link.verify((path[index + 1] ?? link).publicKey))
    ? null
    : 'Give the whole chain in order: the issuing certificate first, the root last.';
}

function signsLists(certificate: Buffer): boolean {
  const usage: unknown = extensionOf(parseCertificate(certificate), OID.keyUsage)?.parsedValue;
  return !(usage instanceof BitString) || ((usage.valueBlock.valueHexView[0] ?? 0) & CRL_SIGN) > 0;
}

async function authorityRow(
  ctx: Context,
  generation: number,
  handle: string,
  issuer: Signer,
): Promise<typeof authorities.$inferInsert> {
  const stamping = await keyHolder(ctx).create();
  const { certificate } = await issueCertificate(issuer, {
    profile: 'timestamp',
    commonName: TIMESTAMP_NAME,
    publicKey: stamping.publicKey,
    specimen: ctx.mode === 'demo',
    now: ctx.clock.now(),
    revocationListUrl: revocationListUrl(ctx, generation),
  });
  const stamper = { key: stamping.key, certificate, chain: pathOf(issuer) };
  const findings = chainFindings(stamper, 'timestamp', ctx.clock.now());
  if (findings.length > 0) {
    throw new OperatorError(`Deeds under this CA would not verify: ${findings.join(', ')}.`);
  }
  const { server } = ctx.keys;
  const rowId = `${generation}`;
  return {
    generation,
    credential: server.encrypt(authorities.credential, rowId, toCredential(handle, issuer)),
    timestampCredential: server.encrypt(
      authorities.timestampCredential,
      rowId,
      toCredential(stamping.handle, stamper),
    ),
  };
}
