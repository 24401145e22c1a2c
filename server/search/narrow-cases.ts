import { inArray, sql, type SQL } from 'drizzle-orm';
import { cases } from '../cases/tables';
import type { Db } from '../platform/database/database';
import { caseIndex } from './tables';

/** Up to this many matches are fetched and sorted. More are dense enough to be met in date order. */
const FEW = 200;

/**
 * Turns conditions on `caseIndex` into conditions on `cases` that stay cheap under an order and a
 * limit. The planner cannot tell a rare token from a common one, so one bounded look-up does.
 */
export async function narrowCases(db: Db, conditions: SQL[]): Promise<SQL[]> {
  if (conditions.length === 0) return [];
  // Materialized, so that the limit cannot tempt the planner away from the index.
  const lookUps = conditions.map(
    condition => sql`to_json(array(
      with found as materialized (select case_id from ${caseIndex} where ${condition})
      select case_id from found limit ${FEW + 1}))`,
  );
  const [row] = await db
    .select({ found: sql<string[][]>`found` })
    .from(sql`(select to_json(array[${sql.join(lookUps, sql`, `)}]) as found) as look_ups`);
  return conditions.map((condition, index) => {
    const ids = row?.found[index] ?? [];
    if (ids.length <= FEW) return inArray(cases.id, ids);
    return sql`(select ${condition} from ${caseIndex} where ${caseIndex.caseId} = ${cases.id})`;
  });
}
