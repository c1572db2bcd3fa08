import ShieldOff from 'lucide-react-native/icons/shield-off';
import { enableFilter } from '../../app/onboarding';
import { UnreadableHistoryError } from '../../history/prepare';
import { messageOf } from '../../model/errors';
import { ReportLine } from '../import/source-switcher';
import { Notice } from '../kit/notice';
import { useStack } from '../navigation/routes';
import { CannotFilterLine } from '../onboarding/cannot-filter-line';
import { useAttempt } from './actions';
import { useApp, useAppState } from './app-context';

function FilterNotice() {
  const app = useApp();
  const attempt = useAttempt();
  const health = useAppState((state) => state.health);
  const retry = () => attempt(() => enableFilter(app));
  const off = { icon: ShieldOff, title: 'Filtering off' };
  switch (health.kind) {
    case 'running':
    case 'checking':
      return null;
    case 'unsupported':
      return <CannotFilterLine />;
    case 'failed':
      return (
        <Notice
          {...off}
          kind="error"
          message={health.error}
          action={{ label: 'Restart the filter', onPress: retry }}
        />
      );
    default:
      return (
        <Notice
          {...off}
          kind="warning"
          message="Nothing is measured or blocked."
          action={{ label: 'Turn on filtering', onPress: retry }}
        />
      );
  }
}

function UpkeepNotice() {
  const stack = useStack();
  const { message, isHistory } = useAppState(({ upkeepError }) => ({
    message: upkeepError === null ? null : messageOf(upkeepError),
    isHistory: upkeepError instanceof UnreadableHistoryError,
  }));
  if (message === null) return null;
  if (!isHistory) {
    return (
      <Notice
        kind="error"
        title="The app cannot keep up to date"
        message={`It keeps trying. If storage is full, free some. (${message})`}
      />
    );
  }
  return (
    <Notice
      kind="error"
      title="History cannot be opened"
      message={`${message} It is kept as it is, and your rules still apply. Erase it to measure again.`}
      action={{ label: 'Open Settings', onPress: () => stack.navigate('Settings') }}
    />
  );
}

/** What every screen has to say before its own content. */
export function Banner() {
  return (
    <>
      <FilterNotice />
      <UpkeepNotice />
      <ReportLine />
    </>
  );
}
