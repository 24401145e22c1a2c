import { foldAccents } from './text';
import { locate } from './assets-place';

export type PlateKind = 'car' | 'motorcycle';

/** A piece of land or a vehicle, in the form in which two spellings of it are equal. */
export interface Asset {
  kind: 'land' | 'vehicle';
  /** As a person would name it. */
  label: string;
  /** Any one in common finds the same asset, unless `sameAsset` tells the two apart. */
  keys: string[];
  provinceCode: string | null;
  plateKind: PlateKind | null;
}

type Parts = Partial<Record<string, string>>;

/** The assets that a case's fields name: `land.*`, `land2.*`, `vehicle.*` and so on. */
export function assetsOf(fields: readonly { key: string; value: string }[]): Asset[] {
  const groups = new Map<string, Parts>();
  for (const { key, value } of fields) {
    const [, group, part] = /^((?:land|vehicle)\d*)\.(\w+)$/.exec(key) ?? [];
    if (group && part && value) groups.set(group, { ...groups.get(group), [part]: value });
  }
  return [...groups]
    .map(([group, parts]) => (group.startsWith('land') ? land(parts) : vehicle(parts)))
    .filter(asset => asset.keys.length > 0);
}

const CAPTION =
  /^(?:(?:giay chung nhan|gcn|qsdd|so phat hanh|so do|so hong|seri|serial|bien kiem soat|bien so|bks|plate|so khung|chassis|vin|(?:so|xe)(?!\W*[\d ]{6,9}$))\b[\s:.]*)+/;
const PARCEL = /\b(?:thua(?: dat)?|parcel)(?: so)?[\s:.]*(\d+[a-z]?\b(?:-\d+)?)/;
const SHEET = /\b(?:to(?: ban do)?|tbd|(?:map )?sheet)(?: so)?[\s:.]*(\d+[a-z]?\b(?:-\d+)?)/g;
const SERIAL = /\b(?!so\b)[a-z]{1,2} ?(?:\d{8}|\d{6})\b/;
const SEVERAL_PARCELS =
  /\bthua(?: dat)?(?: so)?\W*\d+[a-z]?(?: ?(?:[,;&+/]|va) ?\d|\b.*\bthua(?: dat)?(?: so)?\W*\d)/;
const SEVERAL_CODES = /^(?:[a-z]{1,2}\d{6,8}|\d\d[a-z]{1,2}\d{4,6}){2,}$/;

/** One asset as typed into a box. Null for none, and for several, so that none is lost unseen. */
export function parseAsset(typed: string): Asset | null {
  const text = foldAccents(typed.normalize('NFKC'));
  if (SEVERAL_PARCELS.test(text)) return null;
  const parcel = PARCEL.exec(text);
  const asset = parcel ? typedParcel(text, parcel) : typedCode(text.replace(CAPTION, ''));
  return asset && asset.keys.length > 0 ? { ...asset, label: typed } : null;
}

/** Communes of one name exist in many provinces, and a car can share a motorcycle's characters. */
export function sameAsset(one: Asset, other: Asset): boolean {
  return one.keys.some(key => {
    if (!other.keys.includes(key)) return false;
    if (key.startsWith('parcel:')) return agree(one.provinceCode, other.provinceCode);
    return !key.startsWith('plate:') || agree(one.plateKind, other.plateKind);
  });
}

export function shareAsset(some: readonly Asset[], others: readonly Asset[]): boolean {
  return some.some(one => others.some(other => sameAsset(one, other)));
}

/** What is not known never rules a match out. */
const agree = (one: string | null, other: string | null): boolean =>
  one === null || other === null || one === other;

const compact = (code = ''): string =>
  foldAccents(code.normalize('NFKC')).replace(/[^a-z0-9]/g, '');

const numberOf = (typed: string): string =>
  (foldAccents(typed.normalize('NFKC')).match(/\d+|[a-z]+/g) ?? [])
    .filter(part => !['so', 'thua', 'dat', 'to', 'ban', 'do'].includes(part))
    .map(part => part.replace(/^0+(?=\d)/, ''))
    .join('-');

/** One certificate may list several: `12, 13`. */
const numbersOf = (typed: string): string[] => typed.split(/[,+]/).map(numberOf).filter(Boolean);

/** A reissued certificate has a new serial, so the parcel is a key too. */
function land({ serial, parcel = '', sheet = '', address = '' }: Parts): Asset {
  const { communes, provinceCode } = locate(address);
  const places = numbersOf(sheet).flatMap(map => numbersOf(parcel).map(plot => `${map}/${plot}`));
  const keys = [
    ...(compact(serial) ? [`serial:${compact(serial)}`] : []),
    ...communes.flatMap(commune => places.map(place => `parcel:${commune}/${place}`)),
  ];
  const label = [serial, places.length > 0 && `thửa ${parcel}, tờ ${sheet}, ${address}`];
  return {
    kind: 'land',
    label: label.filter(Boolean).join(' · '),
    keys,
    provinceCode,
    plateKind: null,
  };
}

/** Since August 2023 a plate follows its owner, so the chassis is a key too. */
function vehicle({ plate, chassis, kind }: Parts): Asset {
  // A chassis number has no I, O or Q (ISO 3779): they are misread digits.
  const frame = compact(chassis).replace(/[oq]/g, '0').replaceAll('i', '1');
  const keys = [
    ...(compact(plate) ? [`plate:${compact(plate)}`] : []),
    ...(frame ? [`chassis:${frame}`] : []),
  ];
  return {
    kind: 'vehicle',
    label: [plate, chassis].filter(Boolean).join(' · '),
    keys,
    provinceCode: null,
    plateKind: kind === 'car' || kind === 'motorcycle' ? kind : plateKindOf(plate),
  };
}

/** Only the separators tell the car `29B-123.45` from the motorcycle `29-B1 2345`. */
export function plateKindOf(plate = ''): PlateKind | null {
  const text = foldAccents(plate.normalize('NFKC'));
  if (/^\d\d\W*[a-z]\d\W+\d\d\W*\d\W*\d\W*\d?$/.test(text)) return 'motorcycle';
  return /^\d\d\W*[a-z](?:\W+\d{3}\W*\d\d|\d{3}\W+\d\d)$/.test(text) ? 'car' : null;
}

function typedParcel(text: string, parcel: RegExpExecArray): Asset | null {
  // Without accents, the map sheet `tờ 3` reads like the neighbourhood `tổ 3`. The sheet stands
  // beside the parcel, and most often after it.
  const distance = ({ index, 0: mention }: RegExpExecArray): number =>
    index > parcel.index
      ? index - parcel.index - parcel[0].length
      : parcel.index - index - mention.length + 0.5;
  const mentions = [...text.matchAll(SHEET)].sort((one, other) => distance(one) - distance(other));
  const sheet = mentions.find(([mention]) => /ban do|tbd/.test(mention)) ?? mentions[0];
  if (!sheet) return null;
  const address = text.replace(parcel[0], ',').replace(sheet[0], ',').replace(SERIAL, ',');
  return land({ serial: SERIAL.exec(text)?.[0], parcel: parcel[1], sheet: sheet[1], address });
}

function typedCode(text: string): Asset | null {
  const code = compact(text);
  if (/^\d\d[a-z]{1,2}\d{4,6}$/.test(code)) return vehicle({ plate: text });
  if (!/^(?=.*\d)[a-z0-9]{5,17}$/.test(code) || /[a-z]{2,} [a-z]{2,}|[,;]/.test(text)) return null;
  if (/[ /]/.test(text) && SEVERAL_CODES.test(code)) return null;
  // Older chassis numbers have no fixed form, so any other code may be either.
  const readings = [land({ serial: code }), vehicle({ chassis: code })] as const;
  const likely = readings[/^[a-z]{1,2}\d{6,8}$/.test(code) ? 0 : 1];
  return { ...likely, keys: readings.flatMap(reading => reading.keys) };
}
