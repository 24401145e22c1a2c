import { sha256 } from '../platform/sha256';
import type { StoredFacts } from './load-facts';

/**
 * Of all that a deed is drafted from. A case keeps it among its encrypted notes, so that the audit
 * sees a row that was removed or edited in the database. Stored cases depend on this exact form.
 */
export function contentsHashOf(facts: StoredFacts): string {
  const { office, type, transaction, pageHashes } = facts;
  const parties = facts.parties.map(({ id, userId, capacity }) => [id, userId, capacity]);
  // Sorted here, since the database's order depends on its collation.
  const fields = facts.fields.map(({ key, value, confirmed }) => `${key} ${confirmed} ${value}`);
  return sha256(JSON.stringify([office.id, type, transaction, parties, pageHashes, fields.sort()]));
}
