import { vietnamDay, vietnamTime } from '@notary/core/time';
import { drawBlank, drawSignature, sizeOf, type Appearance } from './appearances';
import { factsOf } from './certificate-facts';
import { signDigest } from './cms';
import {
  NOTARY_LOCK,
  TIMESTAMP_SLOT,
  fixedEntries,
  slotOf,
  type SlotLayout,
  type Widget,
} from './layout';
import { Revision, pdfText } from './revision';
import type { Signer } from './signing-key';
import type { TimestampService } from './timestamp-service';

/** Enough for an outside service's token with a chain of three RSA-4096 certificates. */
const TOKEN_ROOM = 10 * 1024;
const SIGNER_INFO_ROOM = 2 * 1024;

export interface SignatureRequest {
  slot: string;
  signer: Signer;
  timestamps: TimestampService;
  signedAt: Date;
  appearance: Appearance;
  /** The text of every blank, by id. It goes with the notary's signature. */
  blanks?: Record<string, string>;
}

export interface ValidationData {
  certificates: Buffer[];
  revocationLists: Buffer[];
  timestamps: TimestampService;
}

export class CertificateNotValid extends Error {
  override readonly name = 'CertificateNotValid';
}

/** Signs a reserved slot as PAdES B-T. Returns only the bytes to add to the end of `pdf`. */
export async function appendSignature(
  pdf: Uint8Array,
  layout: SlotLayout,
  { slot: id, signer, timestamps, signedAt, appearance, blanks }: SignatureRequest,
): Promise<Buffer> {
  const { serial, notBefore, notAfter } = factsOf(signer.certificate);
  if (signedAt < notBefore || signedAt > notAfter) {
    throw new CertificateNotValid(`Certificate ${serial} is not valid at the time of signing`);
  }
  const slot = slotOf(layout, id);
  const revision = new Revision(pdf);
  if (blanks) fillBlanks(revision, layout, blanks);

  const name = appearance.kind === 'seal' ? appearance.officeName : appearance.name;
  const certificates = [signer.certificate, ...signer.chain];
  const signature = revision.addSignature(
    '/Type /Sig /Filter /Adobe.PPKLite /SubFilter /ETSI.CAdES.detached ' +
      `/Name ${pdfText(name)} /M ${pdfDate(signedAt)} ${slot.lock ? lockingEntry(revision) : ''}`,
    certificates.reduce((room, { length }) => room + length, SIGNER_INFO_ROOM + TOKEN_ROOM),
  );
  const drawing = drawSignature(layout.font, slot, appearance, { signedAt, serial });
  fill(revision, layout, slot, signature, drawing);
  return revision.sign(digest => signDigest(signer, digest, timestamps));
}

/** Raises a fully signed deed to PAdES B-LTA. Returns only the bytes to add. */
export async function appendArchiveTimestamp(
  pdf: Uint8Array,
  layout: SlotLayout,
  { certificates, revocationLists, timestamps }: ValidationData,
): Promise<Buffer> {
  const revision = new Revision(pdf);
  const embed = (items: Buffer[]): string =>
    `[${items.map(item => revision.addStream('', item)).join(' ')}]`;
  revision.replace(
    layout.validationData,
    `<< /Type /DSS /Certs ${embed(certificates)} /CRLs ${embed(revocationLists)} >>`,
  );
  const timestamp = revision.addSignature(
    '/Type /DocTimeStamp /Filter /Adobe.PPKLite /SubFilter /ETSI.RFC3161',
    TOKEN_ROOM,
  );
  fill(revision, layout, slotOf(layout, TIMESTAMP_SLOT), timestamp, 'q Q');
  return revision.sign(digest => timestamps.stamp(digest));
}

function fillBlanks(revision: Revision, layout: SlotLayout, texts: Record<string, string>): void {
  for (const blank of layout.blanks) {
    const text = texts[blank.id];
    if (!text) throw new Error(`The blank named ${blank.id} has no text`);
    fill(revision, layout, blank, pdfText(text), drawBlank(layout.font, blank, text));
  }
}

function fill(
  revision: Revision,
  { font }: SlotLayout,
  widget: Widget,
  value: string,
  drawing: string,
): void {
  const appearance = revision.addStream(
    `/Type /XObject /Subtype /Form /BBox [0 0 ${sizeOf(widget).join(' ')}] ` +
      `/Resources << /Font << /F ${font.object} 0 R >> >>`,
    Buffer.from(drawing),
  );
  revision.replace(
    widget.object,
    `<< ${fixedEntries(widget)} /V ${value} /AP << /N ${appearance} >> >>`,
  );
}

/** ISO 32000-1, 12.8.2.4: the signature repeats its field's lock. */
function lockingEntry({ catalog }: Revision): string {
  const parameters = `<< /Type /TransformParams /V /1.2 ${NOTARY_LOCK} >>`;
  const method = `/TransformMethod /FieldMDP /TransformParams ${parameters}`;
  return `/Reference [<< /Type /SigRef /Data ${catalog} ${method} >>]`;
}

function pdfDate(instant: Date): string {
  return `(D:${`${vietnamDay(instant)}${vietnamTime(instant)}`.replace(/\D/g, '')}+07'00')`;
}
