import { createMMKV } from 'react-native-mmkv';
import type { Ports } from '../../src/app/ports';
import type { Config } from '../../src/model/config';
import { phonePorts } from '../phone/phone-ports';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { bundled } from './bundled';
import { browserCrashReports } from './crash-reports';
import { openBrowserDatabase } from './database';
import { pickFile, shareFile } from './documents';
import { onFileOpened } from './opened-files';

const settings = createMMKV({ id: 'settings' });

/** The app's ports in a browser. Everything outlives a reload. */
export const browserPorts = async (phone: SimulatedPhone, config: Config): Promise<Ports> => ({
  ...phonePorts(phone),
  config,
  bundled,
  pickFile,
  shareFile,
  onFileOpened,
  database: await openBrowserDatabase(),
  settings,
  reportError: await browserCrashReports({ config, settings }),
  ...(!config.productId && { entitlements: null }),
  derived: createMMKV({ id: 'derived' }),
});
