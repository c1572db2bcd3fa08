import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type AppsRoutes = {
  Apps: undefined;
  AppDetail: { appId: string };
};

export const appsScreens: Screens<AppsRoutes> = {
  Apps: bareScreen('Apps'),
  AppDetail: bareScreen('App Detail'),
};
