import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type DashboardRoutes = {
  Dashboard: undefined;
  CompanyDetail: { companyId: string };
};

export const dashboardScreens: Screens<DashboardRoutes> = {
  Dashboard: bareScreen('Dashboard'),
  CompanyDetail: bareScreen('Company Detail'),
};
