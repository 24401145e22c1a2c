import {
  MAX_HITS,
  type CaseRecord,
  type Hit,
  type RiskQuery,
  type RiskRecords,
} from '@notary/core/risk/evidence';
import { idTerm, textQuery } from '@notary/core/risk/terms';
import { vietnamDay } from '@notary/core/time';
import {
  and,
  arrayContains,
  arrayOverlaps,
  count,
  eq,
  inArray,
  isNotNull,
  ne,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import { cases } from '../cases/tables';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import { only, type Db } from '../platform/database/database';
import { isAnyOf, prepared, type Slots } from '../platform/database/prepared';
import { dataKeys } from '../platform/tables';
import { findEntries } from './find-blocks';
import { narrowCases } from './narrow-cases';
import { caseIndex, caseMarks } from './tables';
import { assetTokens, officeTokens, pageTokens } from './tokens';

/** One look-up in an index. `ids` selects the cases that it finds. */
interface Probe {
  finds: 'asset' | 'page' | 'person' | 'keyword';
  term: string;
  ids: SQL;
}

/** The risk search over the encrypted database, in at most four statements whatever is asked. */
export function storedRecords(ctx: Context, db: Db): RiskRecords {
  return {
    async find(query) {
      const hits = await runProbes(ctx, db, await probesFor(ctx, db, query));
      const of = (finds: Probe['finds']): Hit[] => hits.filter(hit => hit.finds === finds);
      return {
        onAssets: of('asset').map(hit => hit.record),
        withPage: of('page').map(hit => hit.record),
        withPerson: of('person'),
        withKeyword: of('keyword'),
        entries: await findEntries(ctx, db, query.officeId, query.subject, query.keywords),
      };
    },
  };
}

async function probesFor(ctx: Context, db: Db, query: RiskQuery): Promise<Probe[]> {
  const { officeId, caseId, subject, pageHashes, userIds } = query;
  const other = and(isNotNull(cases.submittedAt), caseId ? ne(cases.id, caseId) : undefined);
  const select = (...where: (SQL | undefined)[]): SQL =>
    sql`select ${cases.id} from ${cases} where ${and(other, ...where)}`;
  const newest = (...where: (SQL | undefined)[]): SQL =>
    sql`${select(...where)} order by ${cases.createdAt} desc, ${cases.id} desc limit ${MAX_HITS}`;
  const marked = (tokens: string[]): SQL =>
    sql`${cases.id} in (select ${caseMarks.caseId} from ${caseMarks} where ${inArray(caseMarks.token, tokens)})`;

  const strangers = notInArray(cases.createdBy, userIds);
  const asked = termsAsked(ctx, query);
  const narrowed = await narrowCases(
    db,
    asked.map(({ held }) => held),
  );
  const [assets, pages] = [assetTokens(ctx, subject.assets), pageTokens(ctx, pageHashes)];
  const byMarks = (): Probe[] => [
    { finds: 'asset', term: '', ids: select(marked(assets)) },
    { finds: 'page', term: '', ids: newest(marked(pages), strangers) },
  ];
  // Most cases share nothing with another, and planning a probe costs more than finding that out.
  const { shared } = only(await countShared(db, { caseId, tokens: [...assets, ...pages] }));
  return [
    ...(shared > 0 ? byMarks() : []),
    ...asked.map(({ finds, term }, index) => ({
      finds,
      term,
      ids: newest(eq(cases.officeId, officeId), narrowed[index]),
    })),
  ];
}

/** For each ID number and keyword, what the office's index must hold. */
function termsAsked(
  ctx: Context,
  { officeId, partyIds, keywords }: RiskQuery,
): (Omit<Probe, 'ids'> & { held: SQL })[] {
  const holding = (operator: typeof arrayContains, terms: string[]): SQL[] =>
    terms.length > 0 ? [operator(caseIndex.terms, officeTokens(ctx, officeId, terms))] : [];
  return [
    ...partyIds.flatMap(term =>
      holding(arrayContains, [idTerm(term)]).map(held => ({
        finds: 'person' as const,
        term,
        held,
      })),
    ),
    ...keywords.flatMap(term => {
      // Apart, so that cases which merely have the same words never crowd out the whole name.
      const { exact, words } = textQuery(term);
      const ways = [...holding(arrayOverlaps, exact), ...holding(arrayContains, words)];
      return ways.map(held => ({ finds: 'keyword' as const, term, held }));
    }),
  ];
}

async function runProbes(ctx: Context, db: Db, probes: Probe[]): Promise<(Probe & Hit)[]> {
  if (probes.length === 0) return [];
  const numbered = probes.map(
    ({ ids }, index) => sql`select ${index}::int as probe, id from (${ids}) as found`,
  );
  const rows = await db
    .select({
      probe: sql<number>`hits.probe`,
      row: {
        id: cases.id,
        officeId: cases.officeId,
        status: cases.status,
        correctsCaseId: cases.correctsCaseId,
        notarizedAt: cases.notarizedAt,
      },
      submittedAt: cases.submittedAt,
      registryNumber: cases.registryNumber,
      officeName: offices.name,
      subject: caseIndex.subject,
      wrapped: dataKeys,
    })
    .from(cases)
    .innerJoin(sql`(${sql.join(numbered, sql` union all `)}) as hits`, sql`hits.id = ${cases.id}`)
    .innerJoin(caseIndex, eq(caseIndex.caseId, cases.id))
    .innerJoin(offices, eq(offices.id, cases.officeId))
    .innerJoin(dataKeys, eq(dataKeys.ownerId, cases.id));

  return rows.flatMap(({ row, submittedAt, registryNumber, officeName, wrapped, ...found }) => {
    const probe = probes[found.probe];
    if (!probe || !submittedAt) return [];
    const subject = ctx.keys.unwrap(wrapped).decrypt(caseIndex.subject, row.id, found.subject);
    const on = vietnamDay(row.notarizedAt ?? submittedAt);
    const shown = { officeName, on, transaction: subject.transaction, registryNumber };
    const record: CaseRecord = { ...row, shown, subject };
    return { ...probe, record };
  });
}

const countShared = prepared((db, asked: Slots<{ caseId: string | null; tokens: string[] }>) => {
  const ofAnother = sql`${caseMarks.caseId} is distinct from ${asked.caseId}`;
  return db
    .select({ shared: count() })
    .from(caseMarks)
    .where(and(isAnyOf(caseMarks.token, asked.tokens), ofAnother));
});
