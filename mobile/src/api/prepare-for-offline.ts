import { searchArchive } from '@notary/core/contract/cases';
import { listOffices } from '@notary/core/contract/offices';
import type { Paged } from '@notary/core/contract/shapes';
import { DAY } from '@notary/core/time';
import { useSession } from '@/stores/session';
import { queryClient, REPLIES } from './query-client';
import { keyOf, keyOfPages, read } from './reads';

/** Saves what offline work starts from, though its screen may never have been opened. */
export async function prepareForOffline(): Promise<void> {
  await Promise.all([saveOffices(), saveArchive()]);
}

/** A new request needs an office. */
function saveOffices(): Promise<void> {
  const input = { query: {} };
  return queryClient.prefetchQuery({
    queryKey: keyOf(REPLIES, listOffices, input),
    queryFn: () => read(listOffices, input),
    staleTime: DAY,
  });
}

/** A deed that was opened from its case is looked for in the Archive. */
async function saveArchive(): Promise<void> {
  const input = {
    body: { scope: useSession.getState().user?.officeId ? 'office' : 'own', text: '' },
  };
  const queryKey = keyOfPages(searchArchive, input);
  const saved = queryClient.getQueryCache().find<{ pages: unknown[] }>({ queryKey });
  // A list that is on screen, or that its reader has paged through, is its screen's to reread.
  if (saved?.isActive() || (saved?.state.data?.pages.length ?? 0) > 1) return;
  await queryClient.prefetchInfiniteQuery({
    queryKey,
    queryFn: () => read(searchArchive, input),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }: Paged<unknown>) => nextCursor,
  });
}
