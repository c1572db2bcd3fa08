import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import type { App } from '../../app/app';
import type { History } from '../../history/history';
import { MINUTE } from '../../model/time';
import { useApp } from './app-context';

/** Queries whose key starts with this are asked again whenever history or the rules change. */
export const LIVE_KEY = 'live';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: MINUTE },
      mutations: { networkMode: 'always' },
    },
  });

/** Keeps the answers on show up to date, until the returned function is called. */
export function keepAnswersLive(app: App, client: QueryClient): () => void {
  let isAsking = false;
  let isOutdated = false;
  // One round at a time, so that steady traffic cannot starve a slow query.
  async function askAgain() {
    isOutdated = true;
    if (isAsking) return;
    isAsking = true;
    while (isOutdated) {
      isOutdated = client.isFetching({ queryKey: [LIVE_KEY] }) > 0;
      await client.invalidateQueries({ queryKey: [LIVE_KEY] }, { cancelRefetch: false });
      if (isOutdated) await new Promise((resolve) => setTimeout(resolve, 50));
    }
    isAsking = false;
  }
  return app.store.subscribe((state, before) => {
    if (state.historyRevision !== before.historyRevision || state.rules !== before.rules)
      askAgain();
  });
}

/** An answer from history, kept live while its screen is in front. `key` names all that `ask` uses. */
export function useAnswer<Answer>(
  key: readonly unknown[],
  ask: (history: History, app: App) => Promise<Answer>,
): UseQueryResult<Answer> {
  const app = useApp();
  return useQuery({
    queryKey: [LIVE_KEY, ...key],
    queryFn: async () => ask(await app.history(), app),
    staleTime: Number.POSITIVE_INFINITY,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
