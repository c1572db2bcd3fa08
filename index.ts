import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import { createElement } from 'react';
import { Alert, Linking, Switch, useWindowDimensions } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { netFilter } from './modules/net-filter/net-filter';
import { startCrashReports } from './src/app/crash/crash-reports';
import type { Ports } from './src/app/ports';
import { runInBackground } from './src/app/upkeep';
import { configSchema } from './src/model/config';
import { appStore } from './src/phone/app-store';
import { repeatInBackground } from './src/phone/background-task';
import { bundled } from './src/phone/bundled';
import { ChartHost } from './src/phone/chart-host';
import { clock } from './src/phone/clock';
import { composeMail } from './src/phone/compose-mail';
import { openDatabase } from './src/phone/database';
import { filesUnder } from './src/phone/files';
import { filterControl } from './src/phone/filter';
import { lazyDatabase } from './src/phone/lazy-database';
import { network } from './src/phone/network';
import { notifications } from './src/phone/notifications';
import { onFileOpened } from './src/phone/opened-files';
import { pickFile } from './src/phone/pick-file';
import { region, uses24HourClock } from './src/phone/region';
import { safari } from './src/phone/safari';
import { sentry } from './src/phone/sentry';
import { sha256 } from './src/phone/sha256';
import { shareFile } from './src/phone/share-file';
import { TimePicker } from './src/phone/time-picker';
import { App } from './src/ui/app';
import type { UiPorts } from './src/ui/ports';

const config = configSchema.parse(Constants.expoConfig?.extra?.config);
// By default MMKV answers one bad checksum by discarding the file, and every rule with it.
const settings = createMMKV({ id: 'settings', recoveryStrategy: 'recover-on-error' });
const reportError = startCrashReports(sentry, { config, settings });
const { sharedUri, historyPath } = netFilter.prepareFolders();

const ports: Ports = {
  config,
  clock,
  bundled,
  files: filesUnder(sharedUri),
  database: lazyDatabase(() => openDatabase(historyPath)),
  settings,
  derived: createMMKV({ id: 'derived', path: historyPath }),
  filter: filterControl(netFilter, createMMKV({ id: 'filter', path: historyPath }), clock),
  network,
  notifications,
  safari,
  entitlements: config.productId ? appStore(iap, config.productId) : null,
  composeMail,
  reportError,
  region,
  uses24HourClock,
  fetch,
  sha256,
  pickFile,
  shareFile,
  onFileOpened,
  openSettings: () => Linking.openSettings(),
};

const ui: UiPorts = {
  ChartHost,
  TimePicker,
  Switch: (props) => createElement(Switch, props),
  SafeAreaProvider,
  useTextScale: () => useWindowDimensions().fontScale,
  alert: Alert.alert,
};

repeatInBackground(() => runInBackground(ports));
registerRootComponent(() => createElement(App, { ports, ui }));
