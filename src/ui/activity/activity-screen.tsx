import ActivityIcon from 'lucide-react-native/icons/activity';
import SearchCheck from 'lucide-react-native/icons/search-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ActivitySearch, Entry } from '../../app/fixing/activity';
import { overview } from '../../history/queries/dashboard';
import { LIVE } from '../../history/scope';
import { countOf, formatCount } from '../../model/quantities';
import { Button, HeaderButton } from '../kit/button';
import { GroupedList } from '../kit/grouped-list';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { useScreenChrome } from '../kit/screen-chrome';
import { Section } from '../kit/section';
import { EmptyState, ErrorState, LoadingState } from '../kit/states';
import type { ScreenProps } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useAppState, useScope } from '../shell/app-context';
import { SPACE } from '../theme';
import { ActivityFilters } from './activity-filters';
import { EntryRow } from './entry-row';
import { EntrySheet } from './entry-sheet';
import { useActivity } from './use-activity';

function Summary({ isHeld }: { isHeld: boolean }) {
  const scope = useScope(1);
  const { data } = useAnswer(['activitySummary', scope], (history) => overview(history, scope));
  const { contacts = 0, blocked = 0 } = data ?? {};
  if (scope.source !== LIVE) {
    return (
      <Headline
        title={`${countOf(contacts, 'contact')} in this report`}
        detail="Each domain stands at the app’s last contact."
      />
    );
  }
  return (
    <Headline
      title={`${formatCount(blocked ?? 0)} of ${formatCount(contacts)} blocked today`}
      detail={
        isHeld ? 'The list is held. Filtering goes on.' : 'Live. It holds still once you scroll.'
      }
    />
  );
}

function Nothing({ search, onClear }: { search: ActivitySearch; onClear(): void }) {
  return Object.values(search).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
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
    useDeferredValue(search),
    isLive && (isHeld || isScrolled || opened !== null),
  );
  const { top, scrollProps, paddingTop } = useScreenChrome({
    title: 'Activity',
    actions: isLive && (
      <HeaderButton label={isHeld ? 'Go live' : 'Hold'} onPress={() => setHeld(!isHeld)} />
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
            <Section>
              <Row
                icon={SearchCheck}
                title="Check a domain"
                onPress={() => navigation.navigate('CheckDomain', { appId: search.appId })}
              />
            </Section>
            <ActivityFilters isLive={isLive} search={search} onChange={setSearch} />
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
