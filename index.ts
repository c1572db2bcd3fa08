import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Alert, Linking, Switch } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { netFilter } from './modules/net-filter/net-filter';
import type { Ports } from './src/app/ports';
import { runInBackground } from './src/app/upkeep';
import { configSchema } from './src/model/config';
import { repeatInBackground } from './src/phone/background-task';
import { bundled } from './src/phone/bundled';
import { ChartHost } from './src/phone/chart-host';
import { clock } from './src/phone/clock';
import { openDatabase } from './src/phone/database';
import { filesUnder } from './src/phone/files';
import { filterControl } from './src/phone/filter';
import { lazyDatabase } from './src/phone/lazy-database';
import { network } from './src/phone/network';
import { notifications } from './src/phone/notifications';
import { onFileOpened } from './src/phone/opened-files';
import { pickFile } from './src/phone/pick-file';
import { region } from './src/phone/region';
import { safari } from './src/phone/safari';
import { sha256 } from './src/phone/sha256';
import { shareFile } from './src/phone/share-file';
import { TimePicker } from './src/phone/time-picker';
import { App } from './src/ui/app';
import type { UiPorts } from './src/ui/ports';

const { sharedUri, historyPath } = netFilter.prepareFolders();

const ports: Ports = {
  config: configSchema.parse(Constants.expoConfig?.extra?.config),
  clock,
  bundled,
  files: filesUnder(sharedUri),
  database: lazyDatabase(() => openDatabase(historyPath)),
  settings: createMMKV({ id: 'settings' }),
  derived: createMMKV({ id: 'derived', path: historyPath }),
  filter: filterControl(netFilter, createMMKV({ id: 'filter', path: historyPath }), clock),
  network,
  notifications,
  safari,
  region,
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
  alert: Alert.alert,
};

repeatInBackground(() => runInBackground(ports));
registerRootComponent(() => createElement(App, { ports, ui }));
