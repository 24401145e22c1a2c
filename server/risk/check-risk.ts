import { isSealed } from '@notary/core/cases/status';
import type { SearchTerms, Searched } from '@notary/core/contract/risk';
import type { Asset } from '@notary/core/formats/assets';
import { isProblem } from '@notary/core/problem';
import { assessRisk } from '@notary/core/risk/assess-risk';
import { subjectOfSearch } from '@notary/core/risk/subject';
import { lockCase, type LoadedCase } from '../cases/load-case';
import { loadFacts } from '../cases/load-facts';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import { onTitlePhotos } from '../recognition/title-photos';
import { indexCase } from '../search/index-case';
import { storedRecords } from '../search/stored-records';
import {
  loadCheck,
  loadWarnings,
  riskStanding,
  standingOf,
  type RiskStanding,
} from './risk-standing';
import { storeWarnings } from './store-warnings';
import { riskChecks } from './tables';

/** Runs the check of a locked case and stores its warnings. Without `added`, the last terms hold. */
export async function checkRisk(
  ctx: Context,
  tx: Tx,
  theCase: LoadedCase,
  added?: SearchTerms,
): Promise<RiskStanding> {
  const { id: caseId, officeId, key } = theCase;
  const terms = added ?? (await lastTerms(tx, theCase));
  const indexed = await indexCase(ctx, tx, theCase, await loadFacts(tx, theCase));
  const { subject: own, pageHashes, fingerprint } = indexed;
  const extra = subjectOfSearch(terms);
  const outsiders = extra.people.filter(
    ({ idNumber }) => !own.people.some(party => party.idNumber === idNumber),
  );
  const photographed = await onTitlePhotos(tx, theCase);
  const assets = [
    ...own.assets,
    ...photographed.assets.filter(asset => !isAmong(asset, own.assets)),
  ];
  const subject = {
    ...own,
    people: [...own.people, ...outsiders],
    assets: [...assets, ...extra.assets],
    titleOwners: [...own.titleOwners, ...photographed.titleOwners],
  };
  const query = {
    officeId,
    caseId,
    subject,
    partyIds: terms.partyIds,
    keywords: terms.keywords,
    pageHashes,
    userIds: theCase.parties.flatMap(party => party.userId ?? []),
  };
  const checkedAt = ctx.clock.now();
  const evidence = await storedRecords(ctx, tx).find(query);
  const findings = assessRisk(query, evidence, checkedAt, theCase.correctsCaseId);
  await storeWarnings(ctx, tx, theCase, findings);

  const searched: Searched = {
    people: own.people.map(({ idNumber, fullName }) => ({ idNumber, fullName })),
    assets: assets.map(asset => asset.label),
    pageCount: pageHashes.length,
    terms,
  };
  const stored = key.encrypt(riskChecks.searched, caseId, searched);
  await storeCheck(tx, { caseId, fingerprint, checkedAt, searched: stored });
  return standingOf(findings.length > 0 ? await loadWarnings(tx, theCase) : [], true);
}

/** In a transaction of its own, so that a new warning is kept when the step that it stops is not. */
export function recheckRisk(ctx: Context, caseId: string): Promise<RiskStanding> {
  return ctx.db.transaction(async tx => {
    const theCase = await lockCase(ctx, tx, caseId);
    // A deed's warnings are evidence of what was known when it was sealed.
    return isSealed(theCase.status) ? riskStanding(tx, theCase) : checkRisk(ctx, tx, theCase);
  });
}

/** For a step that checks the risk in its own transaction, whose refusal rolls the check back. */
export async function keepingWarnings<T>(
  ctx: Context,
  caseId: string,
  step: () => Promise<T>,
): Promise<T> {
  try {
    return await step();
  } catch (error) {
    // Staff have to see a new warning in order to answer it.
    if (isProblem(error, 'warnings_unjustified')) await recheckRisk(ctx, caseId);
    throw error;
  }
}

async function lastTerms(tx: Tx, { id, key }: LoadedCase): Promise<SearchTerms> {
  const check = await loadCheck(tx, id);
  if (!check) return { partyIds: [], assetIds: [], keywords: [] };
  return key.decrypt(riskChecks.searched, id, check.searched).terms;
}

function isAmong({ keys }: Asset, assets: Asset[]): boolean {
  return assets.some(asset => keys.every(key => asset.keys.includes(key)));
}

const storeCheck = prepared((db, { caseId, ...check }: Slots<typeof riskChecks.$inferSelect>) =>
  db
    .insert(riskChecks)
    .values({ caseId, ...check })
    .onConflictDoUpdate({ target: riskChecks.caseId, set: check }),
);
