import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type ActivityRoutes = {
  Activity: { appId?: string } | undefined;
  Repair: { appId: string };
};

export const activityScreens: Screens<ActivityRoutes> = {
  Activity: bareScreen('Activity'),
  Repair: bareScreen('Repair'),
};
