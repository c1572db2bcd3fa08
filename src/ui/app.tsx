import { focusManager, QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { App as RunningApp } from '../app/app';
import type { Ports } from '../app/ports';
import { runningApp, startUpkeep } from '../app/upkeep';
import type { PickedFile } from '../model/picked-file';
import { OpenedFile } from './import/opened-file';
import { KitProvider } from './kit/kit-provider';
import { Page } from './kit/screen';
import { LoadingState } from './kit/states';
import { Navigation } from './navigation/navigation';
import { Onboarding } from './onboarding/onboarding';
import type { UiPorts } from './ports';
import { createQueryClient, keepAnswersLive } from './shell/answers';
import { AppContext, useAppState } from './shell/app-context';
import { Banner } from './shell/banner';
import { AppBoundary, ScreenBoundary } from './shell/crash-boundary';
import { StartupFailure } from './shell/startup-failure';

function onForegroundChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function Screens({ app }: { app: RunningApp }) {
  const client = useQueryClient();
  const isInFront = useSyncExternalStore(
    onForegroundChange,
    () => AppState.currentState !== 'background',
  );
  useEffect(() => keepAnswersLive(app, client), [app, client]);
  useEffect(() => {
    focusManager.setFocused(isInFront);
    return isInFront ? startUpkeep(app) : undefined;
  }, [app, isInFront]);

  // A file that arrives during onboarding waits here.
  const [openedFile, setOpenedFile] = useState<PickedFile>();
  useEffect(() => app.ports.onFileOpened(setOpenedFile), [app]);

  const isOnboarded = useAppState(({ install }) => install.trial !== null);
  return isOnboarded ? (
    <Navigation banner={<Banner />} ScreenBoundary={ScreenBoundary}>
      {openedFile && <OpenedFile file={openedFile} />}
    </Navigation>
  ) : (
    <Onboarding />
  );
}

function Startup({ ports }: { ports: Ports }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['app'],
    queryFn: () => runningApp(ports),
    staleTime: Number.POSITIVE_INFINITY,
  });
  // Lets React build the first screens in slices.
  const app = useDeferredValue(data);
  useEffect(() => {
    if (error) ports.reportError(error);
  }, [ports, error]);
  if (error) return <StartupFailure ports={ports} error={error} onRetry={refetch} />;
  if (!app) {
    return (
      <Page>
        <LoadingState />
      </Page>
    );
  }
  return (
    <AppContext value={app}>
      <Screens app={app} />
    </AppContext>
  );
}

export function App({ ports, ui }: { ports: Ports; ui: UiPorts }) {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <KitProvider ports={ui}>
        <AppBoundary reportError={ports.reportError}>
          <Startup ports={ports} />
        </AppBoundary>
      </KitProvider>
    </QueryClientProvider>
  );
}
