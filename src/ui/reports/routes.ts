import type { UsageKey } from '../../history/queries/usage';
import type { Scope } from '../../history/scope';
import type { Screens } from '../navigation/routes';
import { ReportsScreen } from './reports-screen';
import { UsageTotalsScreen } from './usage-totals-screen';

export type ReportsRoutes = {
  Reports: undefined;
  UsageTotals: { by: UsageKey; scope: Scope };
};

export const reportsScreens: Screens<ReportsRoutes> = {
  Reports: ReportsScreen,
  UsageTotals: UsageTotalsScreen,
};
