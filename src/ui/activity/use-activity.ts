import { useIsFocused } from '@react-navigation/native';
import { infiniteQueryOptions, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type ActivitySearch, activityPage, type Entry } from '../../app/fixing/activity';
import type { ActivityCursor } from '../../history/queries/activity';
import { type Clock, type LocalDay, momentOf } from '../../model/time';
import { LIVE_KEY } from '../shell/answers';
import { useApp, useScope } from '../shell/app-context';
import { dayNameOf } from '../traffic/words';

function byDay(entries: Entry[], clock: Clock, today: LocalDay) {
  const days = new Map<LocalDay, Entry[]>();
  for (const entry of entries) {
    const { day } = momentOf(clock, entry.startedAt);
    if (!days.has(day)) days.set(day, []);
    days.get(day)?.push(entry);
  }
  return [...days].map(([day, items]) => ({ title: dayNameOf(day, today), items }));
}

/** While it `isHeld`, the list takes in nothing new, though earlier pages still load. */
export function useActivity(search: ActivitySearch, isHeld: boolean) {
  const app = useApp();
  const scope = useScope();
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const options = infiniteQueryOptions({
    queryKey: [LIVE_KEY, 'activity', scope, search] as const,
    queryFn: ({ pageParam }) => activityPage(app, scope, search, pageParam),
    initialPageParam: null as ActivityCursor | null,
    getNextPageParam: ({ next }) => next,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    // Rows stay through a change of search, but must never pass for another source's.
    placeholderData: (pages, before) =>
      before?.queryKey[2].source === scope.source ? pages : undefined,
    enabled: ({ state }) => isFocused && !(isHeld && state.data),
  });
  const query = useInfiniteQuery(options);
  const { data, hasNextPage, isFetching, fetchNextPage } = query;

  return {
    query,
    sections: useMemo(
      () => byDay(data?.pages.flatMap(({ rows }) => rows) ?? [], app.ports.clock, scope.toDay),
      [data, app, scope.toDay],
    ),
    loadEarlier() {
      if (hasNextPage && !isFetching) fetchNextPage();
    },
    /** A live list asks for all its pages again and again, so back at the top it keeps only one. */
    dropEarlier() {
      if (!data || data.pages.length === 1) return;
      const { queryKey } = options;
      client.setQueryData(queryKey, { pages: data.pages.slice(0, 1), pageParams: [null] });
      client.invalidateQueries({ queryKey });
    },
  };
}
