import {
  FIELD_GROUPS,
  TERMS,
  type FieldEntry,
  type FieldGroup,
  type TermKey,
} from './fields/catalogue';
import { ASSET_FIELDS_REQUIRED, NEEDS, type AssetGroup } from './fields/needs';
import { formatValue, parseValue, type ParsedValue } from './fields/values';
import type { Capacity, Transaction } from './model';
import type { Language, Wording } from './wording';

export type { FieldGroup, FieldKind } from './fields/catalogue';
export type { ParsedValue } from './fields/values';

export interface FieldDefinition extends FieldEntry {
  key: string;
  /** Null for a term. For `land2.serial`: land, 2, the prefix `land2` and the label "Land 2". */
  group: { name: FieldGroup; number: number; prefix: string; label: Wording } | null;
  /** The label with its group's, for use outside the group's section. */
  fullLabel: Wording;
}

export interface WantedField extends FieldDefinition {
  required: boolean;
}

/** What a case already holds. It decides which assets and which extra terms its deed has. */
export interface CaseContents {
  keys?: readonly string[];
  capacities?: readonly (Capacity | null)[];
  isCorrection?: boolean;
}

const GROUP_KEY = /^([a-z]+)([2-9]|[1-4]\d|50)?\.(\w+)$/;

const own = <T>(record: Record<string, T>, key: string): T | undefined =>
  Object.hasOwn(record, key) ? record[key] : undefined;

/** Null for a key that the product does not know. */
export function fieldDefinition(key: string): FieldDefinition | null {
  const term = own(TERMS, key);
  if (term) return { ...term, key, group: null, fullLabel: term.label };

  const [, name = '', digits = '', member = ''] = GROUP_KEY.exec(key) ?? [];
  const group = own(FIELD_GROUPS, name);
  const entry = group && own<FieldEntry>(group.fields, member);
  if (!group || !entry) return null;
  const label = {
    vi: `${group.label.vi} ${digits}`.trim(),
    en: `${group.label.en} ${digits}`.trim(),
  };
  return {
    ...entry,
    key,
    group: { name: name as FieldGroup, number: Number(digits || 1), prefix: name + digits, label },
    fullLabel: { vi: `${entry.label.vi} (${label.vi})`, en: `${entry.label.en} (${label.en})` },
  };
}

/** A value as people type it, read into its stored form. Stored forms read as themselves. */
export function parseFieldValue(key: string, typed: string): ParsedValue {
  const definition = fieldDefinition(key);
  return definition ? parseValue(definition, typed) : { ok: false, code: 'field_unknown' };
}

/** A stored value as papers print it. `parseFieldValue` reads it back. */
export function formatFieldValue(key: string, value: string, language: Language = 'vi'): string {
  const definition = fieldDefinition(key);
  return definition ? formatValue(definition, value, language) : value;
}

/** `land` for the first of a group, then `land2`. */
export function groupPrefix(name: FieldGroup, number: number): string {
  return number === 1 ? name : `${name}${number}`;
}

/** The prefixes of one group that these keys use, in order. */
export function prefixesIn(keys: readonly string[], name: FieldGroup): string[] {
  const groups = keys.map(key => fieldDefinition(key)?.group);
  const numbers = groups.flatMap(group => (group?.name === name ? group.number : []));
  return [...new Set(numbers)].sort((a, b) => a - b).map(number => groupPrefix(name, number));
}

/** Every field that the transaction's deed prints, in the order of a form. */
export function fieldsFor(transaction: Transaction, contents: CaseContents = {}): WantedField[] {
  const { keys = [], capacities = [], isCorrection = false } = contents;
  const { required, optional } = NEEDS[transaction];
  const extras: TermKey[] = [];
  if (capacities.includes('witness')) extras.push('witnessReason');
  if (capacities.includes('interpreter')) extras.push('interpreterLanguage');
  if (isCorrection) extras.push('correction');
  return [
    ...assetsIn(transaction, keys).flatMap(({ name, prefix }) =>
      Object.keys(FIELD_GROUPS[name].fields).flatMap(member =>
        wanted(`${prefix}.${member}`, ASSET_FIELDS_REQUIRED[name].includes(member)),
      ),
    ),
    ...[...required, ...extras].flatMap(key => wanted(key, true)),
    ...optional.flatMap(key => wanted(key, false)),
  ];
}

/** The assets that the deed describes. One that needs an asset and has none yet gets the first. */
export function assetsIn(
  transaction: Transaction,
  keys: readonly string[],
): { name: AssetGroup; prefix: string }[] {
  const { assets, assetRequired } = NEEDS[transaction];
  const present = assets.flatMap(name => prefixesIn(keys, name).map(prefix => ({ name, prefix })));
  if (present.length > 0 || !assetRequired) return present;
  return assets.slice(0, 1).map(name => ({ name, prefix: name }));
}

function wanted(key: string, required: boolean): WantedField[] {
  const definition = fieldDefinition(key);
  return definition ? [{ ...definition, required }] : [];
}
