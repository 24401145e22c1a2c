import type { CaseFacts } from '../cases/facts';
import { assetsIn, formatFieldValue } from '../fields';
import { formatPlate } from '../fields/values';

/** Each asset of the deed in one line of Vietnamese, as the books record it. */
export function describeAssets(facts: Pick<CaseFacts, 'transaction' | 'fields'>): string[] {
  if (!facts.transaction) return [];
  const values = new Map(facts.fields.map(({ key, value }) => [key, value]));
  return assetsIn(facts.transaction, [...values.keys()]).flatMap(({ name, prefix }) => {
    const part = (label: string, member: string): string[] => {
      const key = `${prefix}.${member}`;
      const value = values.get(key);
      if (value === undefined) return [];
      const kind = values.get(`${prefix}.kind`);
      return [
        label + (member === 'plate' ? formatPlate(value, kind) : formatFieldValue(key, value)),
      ];
    };
    const parts =
      name === 'land'
        ? [
            part('Thửa đất số ', 'parcel'),
            part('tờ bản đồ số ', 'sheet'),
            part('', 'address'),
            part('giấy chứng nhận số ', 'serial'),
          ]
        : [
            part('', 'kind'),
            part('', 'brand'),
            part('biển số ', 'plate'),
            part('số khung ', 'chassis'),
          ];
    return parts.flat().join(', ') || [];
  });
}
