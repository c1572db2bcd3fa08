import ActivityIcon from 'lucide-react-native/icons/activity';
import SearchCheck from 'lucide-react-native/icons/search-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ActivitySearch, Entry } from '../../app/fixing/activity';
import { overview } from '../../history/queries/dashboard';
import type { Counts } from '../../history/queries/totals';
import { LIVE } from '../../history/scope';
import { countOf, formatCount } from '../../model/quantities';
import { Button, HeaderButton } from '../kit/button';
import { ChoiceChip } from '../kit/chip';
import { GroupedList } from '../kit/grouped-list';
import { Headline } from '../kit/headline';
import { useScreenChrome } from '../kit/screen-chrome';
import { EmptyState, ErrorState, LoadingState } from '../kit/states';
import { useTrailingValue } from '../kit/trailing-value';
import type { ScreenProps } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useAppState, useScope } from '../shell/app-context';
import { SPACE } from '../theme';
import { ActivityFilters } from './activity-filters';
import { EntryRow } from './entry-row';
import { EntrySheet } from './entry-sheet';
import { useActivity } from './use-activity';

function answerOf({ contacts, blocked }: Counts): string {
  if (blocked === null) return countOf(contacts, 'contact');
  if (contacts === 0) return 'Nothing measured today';
  return `${formatCount(blocked)} of ${formatCount(contacts)} blocked today`;
}

function Summary({ isHeld }: { isHeld: boolean }) {
  const scope = useScope(1);
  const { data, isPlaceholderData } = useAnswer(['overview', scope], (history) =>
    overview(history, scope),
  );
  const pace = isHeld
    ? 'The list is held. Filtering goes on.'
    : 'The list holds still while you scroll.';
  return (
    <Headline
      title={data && !isPlaceholderData ? answerOf(data) : 'Counting…'}
      detail={`In all apps. ${scope.source === LIVE ? pace : 'Each domain is listed at its last contact.'}`}
    />
  );
}

function Nothing({ search, onClear }: { search: ActivitySearch; onClear(): void }) {
  return Object.values(search).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="No results"
      action={{ label: 'Clear search and filters', onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon={ActivityIcon}
      title="No connections yet"
      message="With filtering on, each one shows up here as it happens."
    />
  );
}

export function ActivityScreen({ navigation, route }: ScreenProps<'Activity'>) {
  const isLive = useAppState(({ source }) => source === LIVE);
  const [search, setSearch] = useState<ActivitySearch>({ ...route.params });
  const [opened, setOpened] = useState<Entry | null>(null);
  const [isHeld, setHeld] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const { query, sections, loadEarlier, dropEarlier } = useActivity(
    useTrailingValue(search),
    isLive && (isHeld || isScrolled || opened !== null),
  );
  const { top, scrollProps, paddingTop } = useScreenChrome({
    title: 'Activity',
    actions: (
      <HeaderButton
        label="Check a domain"
        icon={SearchCheck}
        onPress={() => navigation.navigate('CheckDomain', { appId: search.appId })}
      />
    ),
  });

  const onScroll: ScrollViewProps['onScroll'] = (event) => {
    scrollProps.onScroll(event);
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const isAtTop = contentOffset.y <= SPACE.md;
    setScrolled(!isAtTop);
    if (isAtTop) dropEarlier();
    else if (contentSize.height - contentOffset.y < 3 * layoutMeasurement.height) loadEarlier();
  };

  return (
    <>
      <GroupedList
        {...{ ...scrollProps, onScroll, paddingTop, sections }}
        keyOf={({ key }) => key}
        renderItem={(entry) => (
          <EntryRow entry={entry} isLive={isLive} onPress={() => setOpened(entry)} />
        )}
        header={
          <>
            {top}
            <Summary isHeld={isHeld} />
            <ActivityFilters isLive={isLive} search={search} onChange={setSearch}>
              {isLive && (
                <ChoiceChip
                  label="Hold"
                  spokenLabel="Hold the list still"
                  checked={isHeld}
                  onPress={() => setHeld(!isHeld)}
                />
              )}
            </ActivityFilters>
          </>
        }
        empty={query.isSuccess && <Nothing search={search} onClear={() => setSearch({})} />}
        footer={
          <>
            {query.isPending && <LoadingState />}
            {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
            {query.hasNextPage && (
              <Button
                label="Show earlier"
                variant="plain"
                busy={query.isFetchingNextPage}
                onPress={loadEarlier}
              />
            )}
          </>
        }
      />
      {opened && <EntrySheet entry={opened} isLive={isLive} onClose={() => setOpened(null)} />}
    </>
  );
}
