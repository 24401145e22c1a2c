import { formatDay, vietnamDay, vietnamTime } from '@notary/core/time';
import type { Blank, LayoutFont, Widget } from './layout';
import { decimal, glyphsOf, typeset, widthOf } from './typeset';

export type Appearance =
  | { kind: 'person'; name: string; title?: string }
  | { kind: 'seal'; officeName: string; registryNumber: string };

interface Signing {
  signedAt: Date;
  serial: string;
}

const BLUE_INK = '0.07 0.2 0.55';
const SEAL_RED = '0.8 0.08 0.1';

export function sizeOf({ rect: [left, bottom, right, top] }: Widget): [number, number] {
  return [right - left, top - bottom];
}

export function drawBlank(font: LayoutFont, blank: Blank, text: string): string {
  const [width, height] = sizeOf(blank);
  return typeset(font, text, { ...blank, left: 0, top: height, width, height });
}

/** Each is designed at one size, then scaled and centred in its slot. */
export function drawSignature(
  font: LayoutFont,
  slot: Widget,
  appearance: Appearance,
  signing: Signing,
): string {
  const [ownWidth, ownHeight, drawing] =
    appearance.kind === 'seal'
      ? ([120, 120, drawSeal(font, appearance, signing)] as const)
      : ([220, 64, drawPerson(font, appearance, signing)] as const);
  const [width, height] = sizeOf(slot);
  const scale = Math.min(width / ownWidth, height / ownHeight);
  const offset = [(width - ownWidth * scale) / 2, (height - ownHeight * scale) / 2];
  return `q ${[scale, 0, 0, scale, ...offset].map(decimal).join(' ')} cm\n${drawing}\nQ`;
}

function drawPerson(
  font: LayoutFont,
  { name, title }: Extract<Appearance, { kind: 'person' }>,
  { signedAt, serial }: Signing,
): string {
  const line = (text: string, top: number, fontSize: number): string =>
    typeset(font, text, { left: 36, top, width: 178, height: fontSize, fontSize, align: 'left' });
  return [
    `${BLUE_INK} RG ${BLUE_INK} rg 0.75 w 1 1 218 62 re S`,
    `1.2 w ${circle(18, 32, 10)} S 1.8 w 1 J 1 j 13 32 m 16.8 28 l 23.2 36 l S`,
    line(title ? `${title} đã ký số` : 'Đã ký số', 59, 9),
    line(name, 45, 12.5),
    line(`Lúc ${timeOf(signedAt)} (giờ Việt Nam)`, 28, 9),
    line(`Chứng thư số ${serial}`, 15, 7),
  ].join('\n');
}

function drawSeal(
  font: LayoutFont,
  { officeName, registryNumber }: Extract<Appearance, { kind: 'seal' }>,
  { signedAt }: Signing,
): string {
  const line = (text: string, top: number, fontSize: number, width: number): string => {
    const left = 60 - width / 2;
    return typeset(font, text, { left, top, width, height: fontSize, fontSize, align: 'center' });
  };
  return [
    `${SEAL_RED} RG ${SEAL_RED} rg 2 w ${circle(60, 60, 58)} S`,
    `0.6 w ${circle(60, 60, 55.4)} S ${circle(60, 60, 39)} S`,
    `${star(60, 13, 4.6)} f`,
    // A thin outline makes the regular face read as bold.
    '0.25 w 2 Tr',
    aroundTheRim(font, officeName.toUpperCase()),
    line('ĐÃ KÝ SỐ', 83, 10, 54),
    '0 Tr',
    line(registryNumber, 65, 8.5, 72),
    line(timeOf(signedAt), 51, 7, 62),
  ].join('\n');
}

function aroundTheRim(font: LayoutFont, text: string): string {
  const radius = 42.8;
  const glyphs = glyphsOf(font, text);
  const longestArc = 1.76 * Math.PI * radius;
  const fontSize = Math.min(10, longestArc / widthOf(glyphs));
  const spread = Math.min(1.35, longestArc / (widthOf(glyphs) * fontSize));
  const turnPerUnit = (fontSize * spread) / radius;
  let turned = (-widthOf(glyphs) * turnPerUnit) / 2;
  const shown = glyphs.map(({ code, width }) => {
    const angle = turned + (width * turnPerUnit) / 2;
    turned += width * turnPerUnit;
    const [sin, cos, half] = [Math.sin(angle), Math.cos(angle), (width * fontSize) / 2];
    const origin = [60 + radius * sin - half * cos, 60 + radius * cos + half * sin];
    return `${[cos, -sin, sin, cos, ...origin].map(decimal).join(' ')} Tm <${code}> Tj`;
  });
  return `BT /F ${decimal(fontSize)} Tf\n${shown.join('\n')}\nET`;
}

function timeOf(instant: Date): string {
  return `${vietnamTime(instant)} ${formatDay(vietnamDay(instant))}`;
}

function circle(x: number, y: number, radius: number): string {
  const handle = radius * 0.5523;
  const quarters = [
    [x + radius, y + handle, x + handle, y + radius, x, y + radius],
    [x - handle, y + radius, x - radius, y + handle, x - radius, y],
    [x - radius, y - handle, x - handle, y - radius, x, y - radius],
    [x + handle, y - radius, x + radius, y - handle, x + radius, y],
  ];
  const curves = quarters.map(points => `${points.map(decimal).join(' ')} c`);
  return `${decimal(x + radius)} ${y} m ${curves.join(' ')} h`;
}

function star(x: number, y: number, radius: number): string {
  const points = [0, 2, 4, 1, 3].map((tip, index) => {
    const angle = (tip * 2 * Math.PI) / 5;
    const point = [x + radius * Math.sin(angle), y + radius * Math.cos(angle)];
    return `${point.map(decimal).join(' ')} ${index === 0 ? 'm' : 'l'}`;
  });
  return `${points.join(' ')} h`;
}
