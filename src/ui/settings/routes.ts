import type { PaidFeature } from '../../policy/tiers';
import type { Screens } from '../navigation/routes';
import { FeedbackScreen } from './feedback-screen';
import { LicenceScreen, LicencesScreen } from './licences-screen';
import { PrivacyScreen } from './privacy-screen';
import { RetentionScreen } from './retention-screen';
import { SettingsScreen } from './settings-screen';
import { UpgradeScreen } from './upgrade-screen';

export type SettingsRoutes = {
  Settings: undefined;
  /** `feature` is the one that the user has just reached for. */
  Upgrade: { feature?: PaidFeature } | undefined;
  Retention: undefined;
  Feedback: undefined;
  Privacy: undefined;
  Licences: undefined;
  Licence: { name: string };
};

export const settingsScreens: Screens<SettingsRoutes> = {
  Settings: SettingsScreen,
  Upgrade: UpgradeScreen,
  Retention: RetentionScreen,
  Feedback: FeedbackScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
  Licence: LicenceScreen,
};
