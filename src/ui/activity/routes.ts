import type { ActivitySearch } from '../../app/fixing/activity';
import type { Screens } from '../navigation/routes';
import { ActivityScreen } from './activity-screen';
import { CheckDomainScreen } from './check-domain-screen';
import { RepairScreen } from './repair-screen';

export type ActivityRoutes = {
  Activity: ActivitySearch | undefined;
  CheckDomain: { appId?: string } | undefined;
  Repair: { appId: string };
};

export const activityScreens: Screens<ActivityRoutes> = {
  Activity: ActivityScreen,
  CheckDomain: CheckDomainScreen,
  Repair: RepairScreen,
};
