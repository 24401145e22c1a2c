import { isProblem } from '@notary/core/problem';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';

/** The first part of a query's key: replies are reread after each command, files are not. */
export const REPLIES = 'reply';
export const FILES = 'file';

/** A list is reread one page after another, so the cost of a reread grows with the scrolling. */
const MOST_PAGES_REREAD = 5;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server no longer lets this person see leaves the device too.
    onError(error, query) {
      if (isRefusal(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    // Offline, a read fails at once and its screen shows the saved reply, or says there is none.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && isProblem(error, 'internal'),
    },
    // A command's input can be a PIN, so it is not kept once its screen has closed.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function rereadReplies(): Promise<void> {
  shortenLongLists();
  return queryClient.invalidateQueries({ queryKey: [REPLIES] });
}

/** Cuts each paged list back to the pages that are worth rereading. The rest load again on scrolling. */
export function shortenLongLists(): void {
  queryClient.setQueriesData({ queryKey: [REPLIES] }, (data: unknown) =>
    isLong(data) ? shortened(data) : undefined,
  );
}

/** The first pages of a long list, and any other reply as it is. */
export function shortened(data: unknown): unknown {
  if (!isLong(data)) return data;
  return {
    pages: data.pages.slice(0, MOST_PAGES_REREAD),
    pageParams: data.pageParams.slice(0, MOST_PAGES_REREAD),
  };
}

export function isLong(data: unknown): data is InfiniteData<unknown> {
  const { pageParams = [] } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pageParams.length > MOST_PAGES_REREAD;
}

function isRefusal(error: unknown): boolean {
  return isProblem(error) && [403, 404, 410].includes(error.status);
}
