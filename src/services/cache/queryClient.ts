import {routes} from '@halqa/contract';
import {QueryClient, type Query} from '@tanstack/react-query';

const STALE_AFTER_MS = 30_000;

function getStaleTime({state}: Query): number {
  const wasClockSetBack = state.dataUpdatedAt > Date.now();
  return wasClockSetBack ? 0 : STALE_AFTER_MS;
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      // NetInfo can be wrong either way, so requests are always tried.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: getStaleTime,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  // No search history is kept, in memory either.
  queryClient.setQueryDefaults(['search'], {gcTime: 0});
  // Editors act on what they see, so their screens check again each time they open.
  for (const [name, {access}] of Object.entries(routes)) {
    if (access === 'editor') {
      queryClient.setQueryDefaults([name], {
        staleTime: name === 'listTimeZones' ? Infinity : 0,
      });
    }
  }
  return queryClient;
}
