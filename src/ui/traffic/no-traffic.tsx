import type { UseQueryResult } from '@tanstack/react-query';
import Radar from 'lucide-react-native/icons/radar';
import { measuredDays } from '../../app/daily-totals';
import { canFilter } from '../../app/filter-health';
import { LIVE, type Scope } from '../../history/scope';
import { EmptyState, ErrorState, LoadingState } from '../kit/states';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { usePeriod } from './range';

interface NoTrafficProps {
  scope: Scope;
  answer: UseQueryResult<unknown>;
  /** The screen shows what an imported report lacks. */
  needsFilter?: boolean;
}

/** A phone that cannot filter has nothing to show until a report is imported. */
export const useAwaitsReport = (): boolean =>
  useAppState(
    (state) => !canFilter(state) && state.source === LIVE && measuredDays(state).length === 0,
  );

function NeverMeasured({ needsFilter }: Pick<NoTrafficProps, 'needsFilter'>) {
  const stack = useStack();
  const health = useAppState((state) => state.health.kind);
  const empty = { icon: Radar, title: 'No traffic measured yet' };
  if (health === 'unsupported' && needsFilter) {
    return <EmptyState {...empty} message="Only the filter can measure countries and data use." />;
  }
  if (health === 'unsupported') {
    return (
      <EmptyState
        {...empty}
        message="To see who your apps talk to, import the App Privacy Report that any iPhone can record."
        action={{ label: 'Import a report', onPress: () => stack.navigate('ImportReport') }}
      />
    );
  }
  const message =
    health === 'running' || health === 'checking'
      ? 'Use your apps as usual. Whatever they contact appears here within seconds.'
      : 'Once filtering is on, whatever your apps contact appears here.';
  return <EmptyState {...empty} message={message} />;
}

/** Stands in for traffic that is still loading, could not be loaded, or is not there. */
export function NoTraffic({ scope, answer, needsFilter }: NoTrafficProps) {
  const period = usePeriod(scope);
  const hasMeasured = useAppState((state) => measuredDays(state).length > 0);
  if (answer.error) return <ErrorState error={answer.error} onRetry={answer.refetch} />;
  if (scope.source === LIVE && !hasMeasured) return <NeverMeasured needsFilter={needsFilter} />;
  if (answer.isPending || answer.isPlaceholderData) return <LoadingState />;
  return <EmptyState icon={Radar} title={`No traffic ${period}`} />;
}
