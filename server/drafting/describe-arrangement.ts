import type { Arrangement } from '@notary/core/contract/drafting';
import { isAssistant } from '@notary/core/law/people';
import { formatCheckCode } from '@notary/core/proofs/check-code';
import type { LoadedCase } from '../cases/load-case';
import type { Db } from '../platform/database/database';
import { loadArrangement } from './documents';

export async function describeArrangement(
  db: Db,
  theCase: LoadedCase,
): Promise<Arrangement | null> {
  const stored = await loadArrangement(db, theCase);
  if (!stored) return null;
  const { notaryId, notaryName, offSite, checkCode } = stored;
  const assistants = theCase.parties
    .filter(isAssistant)
    .flatMap(({ identity, capacity }) =>
      identity && capacity ? { fullName: identity.fullName, capacity } : [],
    );
  return { notaryId, notaryName, offSite, assistants, checkCode: formatCheckCode(checkCode) };
}
