// The browser entry: the real app on a simulated phone.
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { messageOf } from '../src/model/errors';
import { Desk, PageMessage } from './browser/desk';
import { startDevice } from './browser/device';
import { becomeOnlyTab } from './browser/only-tab';
import { remoteControl } from './browser/remote-control';

const usePage = create<{ content: ReactNode }>(() => ({ content: null }));
const show = (content: ReactNode) => usePage.setState({ content });

async function start(): Promise<void> {
  await becomeOnlyTab(() =>
    show(
      <PageMessage title="Already open in another tab">
        Close that tab, and the app will start in this one.
      </PageMessage>,
    ),
  );
  const device = await startDevice();
  window.phone = remoteControl(device);
  show(<Desk device={device} />);
}

function Page() {
  return usePage().content;
}

registerRootComponent(Page);
start().catch((error) =>
  show(<PageMessage title="The simulated phone did not start">{messageOf(error)}</PageMessage>),
);
