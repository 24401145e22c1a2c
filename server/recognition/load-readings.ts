import type { PageProgress } from '@notary/core/contract/recognition';
import { eq } from 'drizzle-orm';
import type { LoadedCase } from '../cases/load-case';
import { pages } from '../cases/tables';
import type { Db } from '../platform/database/database';
import { prepared, type Slots } from '../platform/database/prepared';
import type { PageReading } from './recognizer';
import { pageReadings } from './tables';

type CaseKey = Pick<LoadedCase, 'id' | 'key'>;

interface PageState {
  pageId: string;
  state: PageProgress['state'];
  reading: PageReading | null;
}

/** The pages that have been read, in their order. */
export async function loadReadings(
  db: Db,
  theCase: CaseKey,
): Promise<(PageReading & { pageId: string })[]> {
  const states = await loadStates(db, theCase);
  return states.flatMap(({ pageId, reading }) => (reading ? { ...reading, pageId } : []));
}

export async function loadProgress(db: Db, theCase: CaseKey): Promise<PageProgress[]> {
  return (await loadStates(db, theCase)).map(({ pageId, state, reading }) => ({
    pageId,
    state,
    kind: reading?.kind ?? null,
    turn: reading?.turn ?? 0,
  }));
}

async function loadStates(db: Db, { id, key }: CaseKey): Promise<PageState[]> {
  const rows = await selectStates(db, { id });
  return rows.map(({ page, state, reading }) => ({
    pageId: page.id,
    state: state ?? 'waiting',
    reading: reading && key.decrypt(pageReadings.reading, page.fileRef, reading),
  }));
}

const selectStates = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select({
      page: { id: pages.id, fileRef: pages.fileRef },
      state: pageReadings.state,
      reading: pageReadings.reading,
    })
    .from(pages)
    .leftJoin(pageReadings, eq(pageReadings.fileRef, pages.fileRef))
    .where(eq(pages.caseId, id))
    .orderBy(pages.order),
);
