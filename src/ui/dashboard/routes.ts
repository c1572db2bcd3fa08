import type { Screens } from '../navigation/routes';
import { CompaniesScreen } from './companies';
import { CompanyScreen } from './company-screen';
import { DashboardScreen } from './dashboard-screen';
import { NewsScreen } from './news';

/** Without `days`, a screen shows all that is kept. */
export type DashboardRoutes = {
  Dashboard: undefined;
  Companies: { days?: number };
  CompanyDetail: { companyId: string; days?: number };
  News: undefined;
};

export const dashboardScreens: Screens<DashboardRoutes> = {
  Dashboard: DashboardScreen,
  Companies: CompaniesScreen,
  CompanyDetail: CompanyScreen,
  News: NewsScreen,
};
