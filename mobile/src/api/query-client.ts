import { isProblem } from '@notary/core/problem';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';

/** The first part of a query's key: replies are reread after each command, files are not. */
export const REPLIES = 'reply';
export const FILES = 'file';
/** The last part of a paged list's key. */
export const PAGES = 'pages';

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
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey: [REPLIES], predicate: ({ queryKey }) => queryKey.at(-1) === PAGES },
    data =>
      isLong(data)
        ? {
            pages: data.pages.slice(0, MOST_PAGES_REREAD),
            pageParams: data.pageParams.slice(0, MOST_PAGES_REREAD),
          }
        : undefined,
  );
}

export function isLong<Data extends InfiniteData<unknown>>(data: Data | undefined): data is Data {
  return data !== undefined && data.pages.length > MOST_PAGES_REREAD;
}

function isRefusal(error: unknown): boolean {
  return isProblem(error) && [403, 404, 410].includes(error.status);
}
