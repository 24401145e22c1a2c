import { isProblem } from '@notary/core/problem';
import { QueryCache, QueryClient } from '@tanstack/react-query';

/** The first part of a query's key: replies are reread after each command, files are not. */
export const REPLIES = 'reply';
export const FILES = 'file';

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
  return queryClient.invalidateQueries({ queryKey: [REPLIES] });
}

function isRefusal(error: unknown): boolean {
  return isProblem(error) && [403, 404, 410].includes(error.status);
}
