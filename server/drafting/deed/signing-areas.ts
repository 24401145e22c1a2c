import QRCode from 'qrcode';
import { NOTARY_SLOT } from '../../pades/layout';
import type { SlotReserver } from '../../pades/reserve-slots';
import type { Pdf } from '../pdf-file';
import { BODY_SIZE, LEFT, WIDTH, heightOf, writeText, type Piece, type Style } from './page-flow';

export interface SignerPlace {
  slot: string;
  capacity: string;
  name: string;
}

export interface CheckMark {
  url: string;
  code: string;
}

const SLOT = { width: 220, height: 64 };
const RIGHT_COLUMN = LEFT + WIDTH - SLOT.width;
const CAPACITY: Style = { size: 12, bold: true, align: 'center', before: 10, after: 2 };
const NAME: Style = { size: 12, bold: true, align: 'center', before: 2, after: 6 };
const NOTE: Style = { size: 9.5, before: 2 };
const SEAL_SIDE = 112;
const QR_SIDE = 88;
const LINE = 17;

/** Up to two signers side by side. A lone one stands where `row` puts them. */
export function signatureRow(
  doc: Pdf,
  slots: SlotReserver,
  row: (SignerPlace | undefined)[],
): Piece {
  const height = Math.max(...row.map(signer => (signer ? signerHeight(doc, signer) : 0)));
  return {
    height,
    draw() {
      const top = doc.y;
      row.forEach((signer, column) => {
        doc.y = top;
        if (signer) drawSigner(doc, slots, signer, column === 0 ? LEFT : RIGHT_COLUMN);
      });
      doc.y = top + height;
    },
  };
}

/** The QR code, the office's seal and the notary's signature, over the line that tells how to check. */
export function officerArea(
  doc: Pdf,
  slots: SlotReserver,
  officer: Omit<SignerPlace, 'slot'>,
  check: CheckMark | null,
): Piece {
  const signer = { ...officer, slot: NOTARY_SLOT };
  const height = Math.max(signerHeight(doc, signer), SEAL_SIDE + 8);
  const note =
    check && `Mã kiểm tra: ${check.code}\nQuét mã hoặc nhập mã tại ${check.url.split('#')[0]}`;
  return {
    height: height + (note ? heightOf(doc, note, NOTE) : 0),
    draw() {
      const top = doc.y;
      drawSigner(doc, slots, signer, RIGHT_COLUMN);
      slots.seal({
        x: RIGHT_COLUMN - SEAL_SIDE - 6,
        y: top + 6,
        width: SEAL_SIDE,
        height: SEAL_SIDE,
      });
      if (check) drawQrCode(doc, check.url, LEFT, top + 18);
      doc.y = top + height;
      if (note) writeText(doc, note, NOTE);
    },
  };
}

/** A line that is filled at sealing, after its label. Without a label it has two whole lines. */
export function blankLine(doc: Pdf, slots: SlotReserver, id: string, label: string): Piece {
  const height = label ? LINE : 2 * LINE;
  return {
    height,
    keepWithNext: true,
    draw() {
      const { y } = doc;
      if (label) writeText(doc, label, { bold: true });
      const x = label ? LEFT + doc.widthOfString(label) + 5 : LEFT;
      slots.blank(id, { x, y, width: LEFT + WIDTH - x, height }, { fontSize: BODY_SIZE });
      doc.y = y + height;
    },
  };
}

function signerHeight(doc: Pdf, { capacity, name }: SignerPlace): number {
  const heading = heightOf(doc, capacity.toUpperCase(), CAPACITY, SLOT.width);
  return heading + SLOT.height + heightOf(doc, name, NAME, SLOT.width);
}

function drawSigner(doc: Pdf, slots: SlotReserver, signer: SignerPlace, x: number): void {
  writeText(doc, signer.capacity.toUpperCase(), CAPACITY, x, SLOT.width);
  slots.signature(signer.slot, { x, y: doc.y, ...SLOT });
  doc.y += SLOT.height;
  writeText(doc, signer.name, NAME, x, SLOT.width);
}

function drawQrCode(doc: Pdf, text: string, left: number, top: number): void {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'M' });
  doc
    .save()
    .translate(left, top)
    .scale(QR_SIDE / modules.size);
  modules.data.forEach((isDark, index) => {
    if (isDark) doc.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  doc.fill('black').restore();
}
