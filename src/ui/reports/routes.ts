import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type ReportsRoutes = {
  Reports: undefined;
};

export const reportsScreens: Screens<ReportsRoutes> = {
  Reports: bareScreen('Reports'),
};
