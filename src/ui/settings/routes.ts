import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type SettingsRoutes = {
  Settings: undefined;
  Upgrade: { feature?: string } | undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {
  Settings: bareScreen('Settings'),
  Upgrade: bareScreen('Upgrade'),
};
