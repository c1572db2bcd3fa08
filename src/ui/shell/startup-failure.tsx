import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type { Ports } from '../../app/ports';
import { setAside, UnreadableRecordError } from '../../app/stored-record';
import { Button } from '../kit/button';
import { useConfirm } from '../kit/confirm';
import { Page } from '../kit/screen';
import { EmptyState, ErrorState } from '../kit/states';
import { useAttempt } from './actions';

const PROBLEMS = {
  damaged:
    'They are damaged. They are kept as they are, and the filter goes on with its last rules.',
  newer: 'A newer version of this app saved them. Update the app to open them again.',
};

interface StartupFailureProps {
  ports: Ports;
  error: unknown;
  onRetry(): void;
}

export function StartupFailure({ ports, error, onRetry }: StartupFailureProps) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  if (!(error instanceof UnreadableRecordError)) {
    return (
      <Page>
        <ErrorState title="The app could not start" error={error} onRetry={onRetry} />
      </Page>
    );
  }

  const startAfresh = async () => {
    const isSure = await confirm({
      title: 'Start afresh?',
      message: 'The filter goes back to the default rules. You can restore a backup in Settings.',
      actions: [{ label: 'Start afresh', value: true, destructive: true }],
    });
    if (isSure && (await attempt(() => setAside(ports.settings, error)))) onRetry();
  };
  return (
    <Page
      footer={<Button label="Start afresh" variant="plain" destructive onPress={startAfresh} />}
    >
      <EmptyState
        icon={FileWarning}
        title="Your settings cannot be opened"
        message={PROBLEMS[error.problem]}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Page>
  );
}
