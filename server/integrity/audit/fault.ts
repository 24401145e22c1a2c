/** A fault names records by id or number only, so a report holds no personal data. */
export interface AuditFault {
  check: 'files' | 'events' | 'contents' | 'deeds' | 'numbering' | 'ledger';
  subject: string;
  problem: string;
}

export type Faults = AsyncGenerator<AuditFault>;

const PAGE_ROWS = 500;

/** Reads a table of any size in pages. `read` is given the last row of the page before. */
export async function* inPages<Row>(
  read: (last: Row | undefined, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let page = await read(undefined, PAGE_ROWS);
  while (page.length > 0) {
    yield page;
    page = await read(page.at(-1), PAGE_ROWS);
  }
}

/** The problems whose condition holds. */
export function those(checks: [applies: boolean, problem: string][]): string[] {
  return checks.filter(([applies]) => applies).map(([, problem]) => problem);
}

export function sameItems(a: string[], b: string[]): boolean {
  return a.toSorted().join() === b.toSorted().join();
}
