import type { ErrorCode } from '../errors/codes';
import {
  formatMoney,
  formatNumber,
  parseArea,
  parseMoney,
  parseMonths,
  type NumberReading,
} from '../formats/numbers';
import { parseIdNumber } from '../formats/person';
import { cleanLine, cleanText, foldAccents } from '../formats/text';
import { formatDay } from '../time';
import type { Language } from '../wording';
import type { FieldEntry } from './catalogue';

export type ParsedValue = { ok: true; value: string } | { ok: false; code: ErrorCode };

const MAX_LINE = 400;
const MAX_TEXT = 10_000;

const accepted = (value: string): ParsedValue => ({ ok: true, value });
const refused = (code: ErrorCode): ParsedValue => ({ ok: false, code });

const matching = (value: string, pattern: RegExp, code: ErrorCode): ParsedValue =>
  pattern.test(value) ? accepted(value) : refused(code);

const withoutSeparators = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\s.,_*/\p{Pd}]/gu, '')
    .toUpperCase();

export function parseValue({ kind, choices = {} }: FieldEntry, typed: string): ParsedValue {
  const text = kind === 'text' ? cleanText(typed) : cleanLine(typed);
  if (text === '') return refused('required');
  if (text.length > (kind === 'text' ? MAX_TEXT : MAX_LINE)) return refused('too_long');
  switch (kind) {
    case 'text':
    case 'line':
      return accepted(text);
    case 'name':
      return accepted(text.toUpperCase());
    case 'idNumber':
      return parsePaperId(text);
    case 'day':
      return parseDay(text);
    case 'money':
      return fromNumber(parseMoney(text), 'field_money_invalid', 'field_money_ambiguous');
    case 'area':
      return fromNumber(parseArea(text), 'field_area_invalid', 'field_area_ambiguous');
    case 'months':
      return fromNumber(parseMonths(text), 'field_months_invalid');
    case 'landSerial':
      return matching(withoutSeparators(text), LAND_SERIAL, 'field_serial_invalid');
    case 'landNumber':
      return matching(landNumber(text), /^(?=.*\d)[\dA-ZĐ()+,./-]{1,30}$/, 'field_number_invalid');
    case 'plate':
      return matching(withoutSeparators(text), PLATE, 'field_plate_invalid');
    case 'code':
      return matching(withoutSeparators(text), /^[A-Z\d]{4,30}$/, 'field_code_invalid');
    case 'choice': {
      const isTyped = (name: string): boolean => foldAccents(name) === foldAccents(text);
      const [value] =
        Object.entries(choices).find(([key, { vi, en }]) => [key, vi, en].some(isTyped)) ?? [];
      return value === undefined ? refused('field_choice_invalid') : accepted(value);
    }
  }
}

/** A reading that is not in its stored form is shown as it is. */
export function formatValue(entry: FieldEntry, value: string, language: Language): string {
  const parsed = parseValue(entry, value);
  if (!parsed.ok || parsed.value !== value) return value;
  switch (entry.kind) {
    case 'day':
      return formatDay(value);
    case 'money':
      return language === 'vi' ? formatMoney(Number(value)) : `${formatNumber(Number(value))} VND`;
    case 'area':
      return `${formatNumber(Number(value))} m²`;
    case 'landSerial':
      return value.replace(/\d/, ' $&');
    case 'plate':
      return formatPlate(value);
    case 'choice':
      return entry.choices?.[value]?.[language] ?? value;
    default:
      return value;
  }
}

/** Without separators, 29B12345 is both the car 29B-123.45 and the motorcycle 29-B1 2345. */
export function formatPlate(plate: string, vehicleKind?: string): string {
  const isMotorcycle = vehicleKind ? vehicleKind === 'motorcycle' : plate.length > 8;
  const match = (isMotorcycle ? MOTORCYCLE_PLATE : CAR_PLATE).exec(plate);
  const [, province, series, digits] = match ?? [];
  if (!digits) return plate;
  const number = digits.replace(/^(\d{3})(\d\d)$/, '$1.$2');
  return isMotorcycle ? `${province}-${series} ${number}` : `${province}${series}-${number}`;
}

const LAND_SERIAL = /^(?:[A-ZĐ]{2}\d{8}|[A-ZĐ]{1,2}\d{6})$/;
const PLATE = /^\d\d[A-ZĐ]{1,2}\d{4,6}$/;
const MOTORCYCLE_PLATE = /^(\d\d)(\D.\d??)(\d{4,5})$/;
const CAR_PLATE = /^(\d\d)(\D+)(\d{4,5})$/;

const landNumber = (text: string): string =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^(?:THỬA(?: ĐẤT)?|TỜ(?: BẢN ĐỒ)?)? ?(?:SỐ)?[ :]*|[.,;]$/g, '')
    .replace(/ VÀ |[;&]/g, ',')
    // A space between digits stays, and is refused: `12 13` may be one parcel or two.
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/^0+(?=\d)/, '');

/** Older titles name their owner by the former card's nine digits. */
function parsePaperId(text: string): ParsedValue {
  const idNumber = parseIdNumber(text);
  if (idNumber) return accepted(idNumber);
  return matching(withoutSeparators(text), /^\d{9}$/, 'id_number_invalid');
}

function fromNumber(reading: NumberReading, invalid: ErrorCode, ambiguous = invalid): ParsedValue {
  if (typeof reading === 'number') return accepted(String(reading));
  return refused(reading === 'ambiguous' ? ambiguous : invalid);
}

/** `dd/mm/yyyy` with any separator or none, `ngày 5 tháng 3 năm 2027`, or the stored form. */
export function parseDay(typed: string): ParsedValue {
  const text = foldAccents(typed.normalize('NFKC'))
    .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3');
  const pattern = /^(?:ngay ?)?(\d\d?)(?:[ ./-]|thang)+(\d\d?)(?:[ ,./-]|nam)+(\d{4}|\d\d)$/;
  const [, day = '', month = '', year = ''] = pattern.exec(text) ?? [];
  if (year.length === 2) return refused('field_day_ambiguous');
  const value = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = new Date(`${value}T00:00:00Z`).getUTCDate() === Number(day);
  return exists && year >= '1900' && year < '2200' ? accepted(value) : refused('field_day_invalid');
}
