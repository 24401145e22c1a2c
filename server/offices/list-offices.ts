import { takesType } from '@notary/core/cases/transactions';
import { officeMatches } from '@notary/core/cases/office-search';
import type { Office } from '@notary/core/contract/case-view';
import type { CaseType } from '@notary/core/model';
import type { Db } from '../platform/database/database';
import { offices } from './tables';

/** The whole directory is small and public, and the app keeps it for requests made offline. */
export async function listOffices(
  db: Db,
  { search = '', takes }: { search?: string; takes?: CaseType },
): Promise<Office[]> {
  const all = await db.select().from(offices);
  return all
    .filter(office => (!takes || takesType(office.type, takes)) && officeMatches(office, search))
    .sort((a, b) => a.name.localeCompare(b.name, 'vi'));
}
