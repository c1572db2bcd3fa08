import { useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, use } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { Ports } from '../../app/ports';
import { Button } from '../kit/button';
import { Page, Screen } from '../kit/screen';
import { EmptyState } from '../kit/states';
import { useStack } from '../navigation/routes';
import { ReportErrorContext } from './crash-context';

function Apology({ title, onRetry }: { title: string; onRetry(): void }) {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message="Your rules and history are safe, and the filter is not affected."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const stack = useStack();
  const isFirst = stack.getState().routes[0]?.key === useRoute().key;
  return (
    <Screen title="">
      <Apology title="This screen stopped working" onRetry={resetErrorBoundary} />
      {!isFirst && <Button label="Go back" variant="plain" onPress={stack.goBack} />}
    </Screen>
  );
}

function CrashedApp({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page>
      <Apology title="The app stopped working" onRetry={resetErrorBoundary} />
    </Page>
  );
}

export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashedScreen} onError={use(ReportErrorContext)}>
      {children}
    </ErrorBoundary>
  );
}

export function AppBoundary({
  reportError,
  children,
}: Pick<Ports, 'reportError'> & { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashedApp} onError={reportError}>
      <ReportErrorContext value={reportError}>{children}</ReportErrorContext>
    </ErrorBoundary>
  );
}
