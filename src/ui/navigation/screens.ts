import { activityScreens } from '../activity/routes';
import { appsScreens } from '../apps/routes';
import { backupScreens } from '../backup/routes';
import { controlScreens } from '../control/routes';
import { dashboardScreens } from '../dashboard/routes';
import { importScreens } from '../import/routes';
import { mapScreens } from '../map/routes';
import { onboardingScreens } from '../onboarding/routes';
import { reportsScreens } from '../reports/routes';
import { settingsScreens } from '../settings/routes';
import { shieldScreens } from '../shield/routes';
import type { Routes, Screens } from './routes';

export const SCREENS: Screens<Routes> = {
  ...activityScreens,
  ...appsScreens,
  ...backupScreens,
  ...controlScreens,
  ...dashboardScreens,
  ...importScreens,
  ...mapScreens,
  ...onboardingScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...shieldScreens,
};
