import type { CaseFacts } from '../cases/facts';
import {
  CAPACITY_NAMES,
  TRANSACTIONS,
  capacitiesFor,
  isCertification,
} from '../cases/transactions';
import { fieldsFor, parseFieldValue, type CaseContents, type WantedField } from '../fields';
import { FIELD_GROUPS } from '../fields/catalogue';
import type { Transaction } from '../model';
import { Problem } from '../problem';
import type { Wording } from '../wording';
import { cardDetails, isReady } from './people';

/** The facts of a case whose kind of transaction is known. */
export interface DeedFacts extends CaseFacts {
  transaction: Transaction;
}

/** A refusal names this many fields, and counts the rest. */
const NAMED_FIELDS = 8;

/** Of all the typed values in one deed: about fifteen pages of text. */
const MAX_CHARACTERS = 40_000;

export function isDeed(facts: CaseFacts): facts is DeedFacts {
  return facts.transaction !== null;
}

export function contentsOf({ fields, parties, corrects }: CaseFacts): Required<CaseContents> {
  return {
    keys: fields.map(field => field.key),
    capacities: parties.map(party => party.capacity),
    isCorrection: corrects !== undefined,
  };
}

/** Why no draft can be made yet, or null. A deed fills from verified parties and confirmed fields. */
export function draftRefusal(facts: CaseFacts): Problem | null {
  if (!isDeed(facts)) return new Problem('draft_no_transaction');
  if (isCertification(facts.type) && facts.pageCount === 0)
    return new Problem('draft_pages_missing');
  return (
    partiesRefusal(facts) ?? valuesRefusal(facts) ?? cardRefusal(facts) ?? lengthRefusal(facts)
  );
}

function partiesRefusal({ type, transaction, parties }: DeedFacts): Problem | null {
  const count = parties.filter(party => !isReady(party)).length;
  if (count > 0) return new Problem('draft_parties_waiting', { values: { count } });
  const fitting = capacitiesFor(type, transaction);
  if (parties.some(({ capacity }) => !capacity || !fitting.includes(capacity))) {
    return new Problem('draft_capacity_missing');
  }
  const empty = TRANSACTIONS[transaction].sides.find(side =>
    parties.every(party => party.capacity !== side),
  );
  return empty
    ? new Problem('draft_side_missing', { values: { side: CAPACITY_NAMES[empty] } })
    : null;
}

function valuesRefusal(facts: DeedFacts): Problem | null {
  const stored = new Map(facts.fields.map(field => [field.key, field]));
  const wanted = fieldsFor(facts.transaction, contentsOf(facts));
  const isMalformed = ({ key }: WantedField): boolean => {
    const value = stored.get(key)?.value;
    if (value === undefined) return false;
    const parsed = parseFieldValue(key, value);
    return !parsed.ok || parsed.value !== value;
  };
  const faults = [
    ['draft_values_missing', wanted.filter(({ key, required }) => required && !stored.has(key))],
    ['draft_values_invalid', wanted.filter(isMalformed)],
    ['draft_values_unconfirmed', wanted.filter(({ key }) => stored.get(key)?.confirmed === false)],
  ] as const;
  const [code, fields] = faults.find(([, found]) => found.length > 0) ?? [];
  if (!code || !fields) return null;
  return new Problem(code, { values: { fields: namesOf(fields.map(field => field.fullLabel)) } });
}

/** Form TP-CC-31 gives each person's residence and the issue date of their card. */
function cardRefusal(facts: DeedFacts): Problem | null {
  if (isCertification(facts.type)) return null;
  for (const [index, party] of facts.parties.entries()) {
    const details = cardDetails(facts, party);
    const missing = (['address', 'issuedOn'] as const)
      .filter(member => details[member] === null)
      .map(member => FIELD_GROUPS.card.fields[member].label);
    if (missing.length === 0) continue;
    const values = { fields: namesOf(missing), party: index + 1 };
    return new Problem('draft_card_incomplete', { values });
  }
  return null;
}

function lengthRefusal(facts: DeedFacts): Problem | null {
  const printed = new Set(fieldsFor(facts.transaction, contentsOf(facts)).map(field => field.key));
  const count = facts.fields.reduce(
    (sum, { key, value }) => sum + (printed.has(key) ? value.length : 0),
    0,
  );
  if (count <= MAX_CHARACTERS) return null;
  return new Problem('draft_too_long', { values: { count, limit: MAX_CHARACTERS } });
}

function namesOf(fields: Wording[]): Wording {
  const labels = fields.slice(0, NAMED_FIELDS);
  const more = fields.length > NAMED_FIELDS ? ` (+${fields.length - NAMED_FIELDS})` : '';
  return {
    vi: labels.map(label => label.vi).join(', ') + more,
    en: labels.map(label => label.en).join(', ') + more,
  };
}
