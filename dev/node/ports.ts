import { readFile } from 'node:fs/promises';
import type { Ports } from '../../src/app/ports';
import type { BundledData } from '../../src/model/bundled-data';
import { lazyDatabase } from '../../src/phone/lazy-database';
import { memoryStore } from '../phone/memory-storage';
import { phonePorts } from '../phone/phone-ports';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { openNodeDatabase } from './database';

export const bundledOnDisk: BundledData = {
  read: async (name) =>
    new Uint8Array(await readFile(new URL(`../../generated/${name}.bin`, import.meta.url))),
};

/** The app's ports under Node. Nothing outlives the process. */
export const nodePorts = async (phone: SimulatedPhone): Promise<Ports> => ({
  ...phonePorts(phone),
  config: { ownAppId: 'com.example.privacyblocker', appVersion: '0.0.0' },
  bundled: bundledOnDisk,
  database: lazyDatabase(openNodeDatabase),
  settings: memoryStore(),
  derived: memoryStore(),
  reportError() {},
  pickFile: async () => null,
  shareFile: async () => {},
  onFileOpened: () => () => {},
});
