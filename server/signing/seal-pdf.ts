import { appendArchiveTimestamp, appendSignature } from '../pades/append-signature';
import { SEAL_SLOT } from '../pades/layout';
import type { Signer } from '../pades/signing-key';
import type { Context } from '../platform/context';
import { timestampService, validationData } from './authority';
import { toSignature } from './describe-signing';
import { loadLayout } from './load-round';
import type { Turn } from './open-turn';

export interface Sealing {
  notary: Signer;
  officeSeal: Signer;
  sealedAt: Date;
  registryNumber: string;
  blanks: Record<string, string>;
}

/**
 * The whole deed, from the PDF that the parties signed. It takes effect only with both the notary's
 * signature and the office's (Law on Notarization, article 64).
 */
export async function sealPdf(
  ctx: Context,
  { document, theCase, own }: Turn,
  signedByParties: Buffer,
  { notary, officeSeal, sealedAt: signedAt, registryNumber, blanks }: Sealing,
): Promise<Buffer> {
  const { office, key } = theCase;
  const layout = await loadLayout(ctx.db, document.id);
  const timestamps = await timestampService(ctx, ctx.db);
  const title = office.type === 'notary_office' ? 'Công chứng viên' : 'Người thực hiện chứng thực';
  const { signerName } = toSignature(key, own);

  let pdf = signedByParties;
  const add = (revision: Buffer): Buffer => (pdf = Buffer.concat([pdf, revision]));
  add(
    await appendSignature(pdf, layout, {
      slot: own.slot,
      signer: notary,
      timestamps,
      signedAt,
      appearance: { kind: 'person', name: signerName, title },
      blanks,
    }),
  );
  add(
    await appendSignature(pdf, layout, {
      slot: SEAL_SLOT,
      signer: officeSeal,
      timestamps,
      signedAt,
      appearance: { kind: 'seal', officeName: office.name, registryNumber },
    }),
  );
  // Issued after the signatures, so that the lists vouch for the moment of signing.
  const evidence = await validationData(ctx, ctx.db);
  return add(await appendArchiveTimestamp(pdf, layout, { ...evidence, timestamps }));
}
