import type { Screens } from '../navigation/routes';
import { AppScreen } from './app-screen';
import { AppsScreen } from './apps-screen';

export type AppsRoutes = {
  Apps: undefined;
  AppDetail: { appId: string };
};

export const appsScreens: Screens<AppsRoutes> = {
  Apps: AppsScreen,
  AppDetail: AppScreen,
};
