import { CardValues } from '@notary/core/contract/identity';
import { parseIdNumber } from '@notary/core/formats/person';
import { foldAccents, nameKey } from '@notary/core/formats/text';
import type { Day } from '@notary/core/time';
import type { PageReading, ReadField } from '../recognition/recognizer';
import { SIDE_NAMES } from './card-sides';
import type { ScannedCard } from './tables';

type Key = keyof CardValues;
type Side = Pick<PageReading, 'kind' | 'fields' | 'codes'>;

interface Sources {
  qr: ReadField[];
  mrz: ReadField[];
  print: ReadField[];
}

const KEYS = CardValues.keyof().options;
const SURE_FROM = 0.85;
/** Print may be misread in a digit or two. A number further off than that is another number. */
const MISREAD_DIGITS = 2;
const MRZ_NAME_LENGTH = 30;

/** What the QR code says by itself, to fill the form while the rest is read. */
export function cardFromQr(qr: ReadField[]): ScannedCard {
  const values = pickValues({ qr, mrz: [], print: [] });
  return {
    reading: { ...values, unsure: [], crossChecked: false },
    numberIsExact: true,
    refusal: null,
  };
}

/** Takes each value from the QR code, else the machine-readable zone, else the print. */
export function compareCard(front: Side, back: Side, today: Day): ScannedCard {
  const sources = {
    qr: front.codes.qr ?? back.codes.qr ?? [],
    mrz: back.codes.mrz ?? [],
    print: [...front.fields, ...back.fields],
  };
  const values = pickValues(sources);
  const unsure = KEYS.filter(key => isUnsure(key, values[key], sources));
  const expired = hasExpired(values.expiresOn, today);
  const expiry =
    expired && !unsure.includes('expiresOn') ? { code: 'card_expired' as const } : null;
  return {
    reading: { ...values, unsure, crossChecked: true },
    numberIsExact: find(sources.qr, 'idNumber') !== undefined,
    refusal:
      sidesRefusal(front, back) ?? (areTwoCards(front, back) ? { code: 'cards_differ' } : expiry),
  };
}

/** A card is valid through the day that it names. */
export function hasExpired(expiresOn: Day | null, today: Day): boolean {
  return expiresOn !== null && expiresOn < today;
}

export function isOtherNumber(read: string, other: string, exact: boolean): boolean {
  const differences = [...read].filter((digit, place) => digit !== other[place]).length;
  return differences > (exact ? 0 : MISREAD_DIGITS);
}

function find(fields: ReadField[] | null, key: Key): ReadField | undefined {
  const usable = (value: string): boolean =>
    key === 'idNumber'
      ? parseIdNumber(value) === value
      : CardValues.shape[key].safeParse(value).success;
  return fields?.find(field => field.key === key && usable(field.value));
}

function pickValues({ qr, mrz, print }: Sources): CardValues {
  const pick = (key: Key): string | null => {
    // The zone has no accents, so for the name it is the last resort.
    const ranked = key === 'fullName' ? [...qr, ...print, ...mrz] : [...qr, ...mrz, ...print];
    return find(ranked, key)?.value ?? null;
  };
  const values = CardValues.parse(Object.fromEntries(KEYS.map(key => [key, pick(key)])));
  return { ...values, fullName: values.fullName?.toUpperCase() ?? null };
}

function isUnsure(key: Key, value: string | null, { qr, mrz, print }: Sources): boolean {
  if (value === null) return false;
  const [inQr, inMrz, inPrint] = [qr, mrz, print].map(fields => find(fields, key));
  const legible = inPrint && inPrint.confidence >= SURE_FROM ? inPrint : undefined;
  if (inMrz && !agreesWithMrz(key, value, inMrz.value)) return true;
  if (legible && key !== 'address' && nameKey(legible.value) !== nameKey(value)) return true;
  return !inQr && !legible && (key === 'fullName' || !inMrz);
}

function agreesWithMrz(key: Key, value: string, inMrz: string): boolean {
  if (key !== 'fullName') return value === inMrz;
  const [name, zone] = [foldAccents(value), foldAccents(inMrz)];
  // The zone cuts a long name short, and spends one more character on the surname's end.
  return zone.length >= MRZ_NAME_LENGTH - 2 ? name.startsWith(zone) : name === zone;
}

function sidesRefusal(front: Side, back: Side): ScannedCard['refusal'] {
  const isCard = ({ kind, codes }: Side): boolean =>
    kind === 'id_front' || kind === 'id_back' || codes.qr !== null || codes.mrz !== null;
  if (!isCard(front)) return { code: 'card_not_seen', values: { side: SIDE_NAMES.id_front } };
  if (!isCard(back)) return { code: 'card_not_seen', values: { side: SIDE_NAMES.id_back } };
  const firstIsBack = front.kind === 'id_back';
  const secondIsFront = back.kind === 'id_front';
  if (firstIsBack && secondIsFront) return { code: 'card_sides_swapped' };
  return firstIsBack || secondIsFront ? { code: 'card_same_side' } : null;
}

function areTwoCards(front: Side, back: Side): boolean {
  // A 2021 card has its QR code on the front and a 2024 card on the back. None has both.
  if (front.codes.qr && back.codes.qr) return true;
  const onFront = find(front.codes.qr, 'idNumber') ?? find(front.fields, 'idNumber');
  const onBack = find(back.codes.qr, 'idNumber') ?? find(back.codes.mrz, 'idNumber');
  if (!onFront || !onBack) return false;
  // The zone's copy of the number can be misread too, so only a wide difference counts.
  return isOtherNumber(onFront.value, onBack.value, false);
}
