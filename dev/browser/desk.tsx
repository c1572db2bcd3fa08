import { type ReactNode, useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useColorScheme } from 'react-native';
import { App } from '../../src/ui/app';
import { DarkContext } from '../../src/ui/theme';
import { Panel } from '../panel/panel';
import { AlertHost } from './alert';
import type { Device } from './device';
import { DeviceContext, useDevice, useDeviceOptions } from './device-context';
import { StatusBar } from './status-bar';
import { browserUi } from './ui-ports';

export function PageMessage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <div className="page-message">
      <h1>{title}</h1>
      <p>{children}</p>
    </div>
  );
}

function Display() {
  const { ports, options } = useDevice();
  const { isAppOpen, textScale } = useDeviceOptions();
  useEffect(() => document.body.style.setProperty('--text-scale', String(textScale)), [textScale]);
  if (isAppOpen) return <App ports={ports} ui={browserUi} />;
  return (
    <PageMessage title="The app is closed">
      <button
        type="button"
        className="button"
        onClick={() => options.setState({ isAppOpen: true })}
      >
        Open the app
      </button>
    </PageMessage>
  );
}

/** The phone, and the panel beside it. */
export function Desk({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <Display />
      <DarkContext value={useColorScheme() === 'dark'}>
        <AlertHost />
        <StatusBar />
        {createPortal(<Panel />, document.body)}
      </DarkContext>
    </DeviceContext>
  );
}
