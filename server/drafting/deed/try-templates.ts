import type { PartyFacts } from '@notary/core/cases/facts';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import { fieldsFor } from '@notary/core/fields';
import type { DeedFacts } from '@notary/core/law/draft-rules';
import { Transaction, type Capacity } from '@notary/core/model';
import { composeDeed } from './compose-deed';
import { loadTemplates } from './template';

const DAY = '2000-01-01';
const CORRECTED = { bookNumber: '1', registryNumber: '1', notarizedAt: new Date(DAY) };

/**
 * Fills each template for the barest case and for the fullest. A mistake in an operator's file
 * then stops the server as it starts, and not a clerk in the middle of a case.
 */
export async function tryTemplates(operatorFolder: string): Promise<void> {
  const templates = await loadTemplates(operatorFolder);
  const offSite = { address: '1', reason: '1' };
  const arrangement = { notaryId: '1', notaryName: '1', checkCode: '1', offSite };
  for (const transaction of Transaction.options) {
    composeDeed(templates, trialFacts(transaction, false), null, null);
    composeDeed(templates, trialFacts(transaction, true), arrangement, CORRECTED);
  }
}

function trialFacts(transaction: Transaction, full: boolean): DeedFacts {
  const { type, sides } = TRANSACTIONS[transaction];
  const capacities: Capacity[] = full ? [...sides, 'witness', 'interpreter'] : [...sides];
  const keys = full ? ['land.serial', 'vehicle.plate'] : [];
  const detail = full ? DAY : null;
  const party = (capacity: Capacity): PartyFacts => ({
    ...{ id: capacity, userId: null, idNumber: '1', capacity, verification: 'verified' },
    identity: {
      ...{ idNumber: '1', fullName: '1', dateOfBirth: DAY, sex: null },
      ...{ address: detail, issuedOn: detail, expiresOn: detail },
    },
  });
  return {
    id: '1',
    type,
    transaction,
    corrects: full ? { transaction, sides: [], valueVnd: null } : undefined,
    office: { id: '1', name: '1', type: 'notary_office', provinceCode: '01', address: '1' },
    parties: capacities.map(party),
    fields: fieldsFor(transaction, { keys, capacities, isCorrection: full })
      .filter(({ required }) => required || full)
      .map(({ key }) => ({ key, value: '1', confidence: 1, confirmed: true })),
    pageCount: 1,
  };
}
