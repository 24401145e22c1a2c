import type { CaseFacts } from '@notary/core/cases/facts';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import { assetsIn } from '@notary/core/fields';
import { feeOf, valueOf } from '@notary/core/law/fee';
import { cardDetails } from '@notary/core/law/people';
import type { LoadedCase } from '../cases/load-case';
import { documents } from '../drafting/tables';
import { toSignature } from '../signing/describe-signing';
import type { Round } from '../signing/load-round';

/** Grows when a member is removed or changes its meaning. docs/sync.md describes each. */
const VERSION = 1;

/** A sealed deed as the authority gets it. It holds only what the deed itself prints. */
export function deedRecord(theCase: LoadedCase, facts: CaseFacts, round: Round): object {
  const { id, key, type, transaction, office, registryNumber, bookNumber } = theCase;
  const { document } = round;
  if (!transaction || !document.arrangement) throw new Error('The case is not sealed');
  const { notaryName, offSite } = key.decrypt(
    documents.arrangement,
    document.id,
    document.arrangement,
  );
  const { name, sides } = TRANSACTIONS[transaction];
  const keys = facts.fields.map(field => field.key);
  const under = (prefix: string): [string, string][] =>
    facts.fields
      .filter(field => field.key.startsWith(`${prefix}.`) && field.confirmed)
      .map(field => [field.key.slice(prefix.length + 1), field.value]);

  return {
    format: 'notary-deed',
    version: VERSION,
    key: id,
    registryNumber,
    bookNumber,
    notarizedAt: theCase.notarizedAt?.toISOString(),
    method: 'electronic_in_person',
    type,
    transaction: { kind: transaction, name: name.vi, valueVnd: valueOf(facts) },
    place: { atOffice: offSite === null, address: offSite?.address ?? office.address },
    office: { unitCode: office.unitCode, name: office.name, provinceCode: office.provinceCode },
    notary: { fullName: notaryName },
    feeVnd: feeOf(facts),
    parties: facts.parties.map(party => ({
      side: ['A', 'B'][sides.findIndex(side => side === party.capacity)] ?? null,
      capacity: party.capacity,
      idNumber: party.idNumber,
      fullName: party.identity?.fullName,
      dateOfBirth: party.identity?.dateOfBirth,
      address: cardDetails(facts, party).address,
    })),
    assets: assetsIn(transaction, keys).map(({ name, prefix }) => ({
      type: name,
      ...Object.fromEntries(under(prefix)),
    })),
    signatures: round.signatures.map(row => {
      const { role, signerName, certSerial, signedAt } = toSignature(key, row);
      return { role, signerName, certSerial, signedAt };
    }),
    document: { version: document.version, pageCount: document.pageCount, sha256: document.sha256 },
  };
}
