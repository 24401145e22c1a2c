import { CONFIDENT } from '@notary/core/cases/facts';
import type { CaseView, ExtractedField } from '@notary/core/contract/case-view';
import {
  fieldDefinition,
  fieldsFor,
  groupPrefix,
  prefixesIn,
  type FieldGroup,
  type WantedField,
} from '@notary/core/fields';
import { NEEDS } from '@notary/core/fields/needs';

/** One line of the form: what it asks for, and the value that the case has for it. */
export interface FieldSlot extends WantedField {
  field: ExtractedField | null;
}

export interface ArrangedFields {
  /** Read with low confidence. They stay here once confirmed, so that nothing jumps. */
  doubtful: FieldSlot[];
  forDeed: FieldSlot[];
  others: FieldSlot[];
  /** Empty optional fields, offered under "Add a field". */
  addable: FieldSlot[];
}

export const isDoubtful = (field: ExtractedField | null): boolean =>
  field !== null && field.confidence < CONFIDENT;

export const needsConfirming = (field: ExtractedField | null): boolean =>
  isDoubtful(field) && field?.editedBy === null;

/** `added` are the keys that the clerk has asked for, and may not have filled in yet. */
export function arrangeFields(view: CaseView, added: string[]): ArrangedFields {
  const keys = [...view.fields.map(({ key }) => key), ...added];
  const wanted = view.transaction
    ? fieldsFor(view.transaction, {
        keys,
        capacities: view.parties.map(party => party.capacity),
        isCorrection: view.correctsCaseId !== null,
      })
    : [];
  const isWanted = (key: string): boolean => wanted.some(slot => slot.key === key);
  const slotsFor = (definitions: WantedField[]): FieldSlot[] =>
    definitions.map(definition => ({
      ...definition,
      field: view.fields.find(({ key }) => key === definition.key) ?? null,
    }));
  const optional = (some: string[]): WantedField[] =>
    [...new Set(some)].flatMap(key => {
      const definition = fieldDefinition(key);
      return definition && !isWanted(key) ? { ...definition, required: false } : [];
    });

  const slots = slotsFor([
    ...wanted,
    ...optional([...keys, ...offeredKeys(view.transaction, keys)]),
  ]);
  const isShown = (slot: FieldSlot): boolean => slot.required || keys.includes(slot.key);
  const sure = slots.filter(slot => isShown(slot) && !isDoubtful(slot.field));
  return {
    doubtful: slots.filter(slot => isDoubtful(slot.field)),
    forDeed: sure.filter(({ key }) => isWanted(key)),
    others: sure.filter(({ key }) => !isWanted(key)),
    addable: slots.filter(slot => !isShown(slot)),
  };
}

/** One more asset of a kind that the deed can describe, and the details of owners and cards. */
function offeredKeys(transaction: CaseView['transaction'], keys: string[]): string[] {
  const next = (name: FieldGroup): string => groupPrefix(name, prefixesIn(keys, name).length + 1);
  const ofEach = (name: FieldGroup, members: string[]): string[] =>
    [...prefixesIn(keys, name), next(name)].flatMap(prefix =>
      members.map(member => `${prefix}.${member}`),
    );
  const assets = transaction ? NEEDS[transaction].assets : [];
  return [
    ...assets.map(name => `${next(name)}.${name === 'land' ? 'serial' : 'plate'}`),
    ...ofEach('owner', ['fullName', 'idNumber']),
    ...ofEach('card', ['idNumber', 'address', 'issuedOn', 'expiresOn', 'expiresOn']),
  ];
}
