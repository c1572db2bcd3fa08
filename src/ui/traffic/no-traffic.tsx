import type { UseQueryResult } from '@tanstack/react-query';
import Radar from 'lucide-react-native/icons/radar';
import { measuredDays } from '../../app/daily-totals';
import { LIVE, type Scope } from '../../history/scope';
import { EmptyState, ErrorState, LoadingState } from '../kit/states';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { usePeriod } from './range';

interface NoTrafficProps {
  scope: Scope;
  answer: UseQueryResult<unknown>;
}

function NeverMeasured() {
  const stack = useStack();
  const health = useAppState((state) => state.health.kind);
  const empty = { icon: Radar, title: 'No traffic measured yet' };
  if (health === 'unsupported') {
    return (
      <EmptyState
        {...empty}
        message="Any iPhone can export an App Privacy Report, which shows who your apps talk to."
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
export function NoTraffic({ scope, answer }: NoTrafficProps) {
  const period = usePeriod(scope);
  const hasMeasured = useAppState((state) => measuredDays(state).length > 0);
  if (answer.error) return <ErrorState error={answer.error} onRetry={answer.refetch} />;
  if (scope.source === LIVE && !hasMeasured) return <NeverMeasured />;
  if (answer.isPending || answer.isPlaceholderData) return <LoadingState />;
  return <EmptyState icon={Radar} title={`No traffic ${period}`} />;
}
