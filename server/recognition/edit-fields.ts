import type { FieldEdit } from '@notary/core/contract/recognition';
import type { Done } from '@notary/core/contract/shapes';
import { fieldDefinition, parseFieldValue } from '@notary/core/fields';
import type { Actor } from '@notary/core/policy';
import { Problem } from '@notary/core/problem';
import { lockCaseFor } from '../cases/load-case';
import { loadFields } from '../cases/load-facts';
import { noteContentChange } from '../cases/note-change';
import { recordEvent } from '../cases/record-event';
import type { Context } from '../platform/context';
import { differs, storeFields } from './store-fields';

/** Staleness is judged field by field, so two clerks can work on different ones at once. */
export function editFields(
  ctx: Context,
  actor: Actor,
  caseId: string,
  edits: FieldEdit[],
): Promise<Done> {
  const parsed = new Map(edits.map(edit => [edit.key, { ...edit, value: storedValue(edit) }]));
  return ctx.commit(async tx => {
    const theCase = await lockCaseFor(ctx, tx, actor, caseId, 'editFields');
    const before = new Map((await loadFields(tx, theCase)).map(field => [field.key, field]));
    const valueBefore = (key: string): string => before.get(key)?.value ?? '';

    const edited = [...parsed.values()].map(({ key, value, was = valueBefore(key) }) => {
      if (was !== valueBefore(key) && value !== valueBefore(key)) throw new Problem('stale');
      const typedByHand = { key, confidence: 1, pageId: null, region: null };
      return { ...(before.get(key) ?? typedByHand), value, editedBy: actor.id };
    });
    await storeFields(tx, theCase, edited);
    if (edited.some(field => differs(before.get(field.key), field))) {
      await noteContentChange(ctx, tx, caseId);
    }
    await recordEvent(ctx, tx, theCase, { kind: 'fields_edited', actorId: actor.id });
    return {};
  });
}

function storedValue({ key, value }: FieldEdit): string {
  if (!fieldDefinition(key)) throw new Problem('field_unknown');
  if (value === '') return '';
  const parsed = parseFieldValue(key, value);
  if (!parsed.ok) throw new Problem(parsed.code, { fields: [{ path: key, code: parsed.code }] });
  return parsed.value;
}
