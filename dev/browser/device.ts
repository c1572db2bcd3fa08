import ky from 'ky';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { App } from '../../src/app/app';
import { catchUp } from '../../src/app/catch-up';
import type { Ports } from '../../src/app/ports';
import { runningApp } from '../../src/app/upkeep';
import { SimulatedPhone } from '../phone/simulated-phone';
import { settingsPath, settingsSchema } from '../settings';
import { keepLiving } from '../traffic/live';
import { browserPorts } from './ports';
import { OPTIONS_KEY, PHONE_KEY } from './storage-keys';
import { eraseStoredFiles, storedFiles } from './stored-files';

const ERASE_KEY = 'erase-on-start';

interface DeviceOptions {
  isAppOpen: boolean;
  hasSampleTraffic: boolean;
  textScale: number;
}

/** The simulated phone in this page, with the app installed on it. */
export interface Device {
  phone: SimulatedPhone;
  ports: Ports;
  options: StoreApi<DeviceOptions>;
  inboxAddress?: string;
  app(): Promise<App>;
  /** Resolves once the app, if it is open, has taken in all that has happened. */
  settle(): Promise<void>;
}

const recall = (key: string): object => JSON.parse(localStorage.getItem(key) ?? '{}');

function remember(key: string, store: StoreApi<unknown>): void {
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

/** The erasing waits for the next start, when nothing is writing. */
export function eraseDevice(): void {
  sessionStorage.setItem(ERASE_KEY, 'yes');
  location.reload();
}

export async function startDevice(): Promise<Device> {
  const erases = sessionStorage.getItem(ERASE_KEY) !== null;
  if (erases) {
    sessionStorage.clear();
    localStorage.clear();
    await eraseStoredFiles();
  }

  const { config, inboxAddress } = settingsSchema.parse(
    await ky(`/${settingsPath(location.port)}`, { timeout: false }).json(),
  );
  const phone = new SimulatedPhone(storedFiles, recall(PHONE_KEY));
  const ports = await browserPorts(phone, config);
  if (erases) await ports.database.recreate();

  const options = createStore<DeviceOptions>(() => ({
    isAppOpen: true,
    hasSampleTraffic: true,
    textScale: 1,
    ...recall(OPTIONS_KEY),
  }));
  remember(PHONE_KEY, phone.store);
  remember(OPTIONS_KEY, options);
  keepLiving(phone, () => options.getState().hasSampleTraffic);

  const device: Device = {
    phone,
    ports,
    options,
    inboxAddress,
    app: () => runningApp(device.ports),
    async settle() {
      if (options.getState().isAppOpen) await catchUp(await device.app());
    },
  };
  // A running app belongs to its ports object, so with a new one the next start is a cold one.
  options.subscribe(({ isAppOpen }, before) => {
    if (before.isAppOpen && !isAppOpen) device.ports = { ...ports };
  });
  return device;
}
