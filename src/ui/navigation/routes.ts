import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ActivityRoutes } from '../activity/routes';
import type { AppsRoutes } from '../apps/routes';
import type { BackupRoutes } from '../backup/routes';
import type { ControlRoutes } from '../control/routes';
import type { DashboardRoutes } from '../dashboard/routes';
import type { ImportRoutes } from '../import/routes';
import type { MapRoutes } from '../map/routes';
import type { OnboardingRoutes } from '../onboarding/routes';
import type { ReportsRoutes } from '../reports/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { ShieldRoutes } from '../shield/routes';

/** Every screen, with its parameters. Each tab's stack holds them all. */
export type Routes = ActivityRoutes &
  AppsRoutes &
  BackupRoutes &
  ControlRoutes &
  DashboardRoutes &
  ImportRoutes &
  MapRoutes &
  OnboardingRoutes &
  ReportsRoutes &
  SettingsRoutes &
  ShieldRoutes;

export type TabName = 'Dashboard' | 'Apps' | 'Map' | 'Shield' | 'Control';
export type TabRoutes = Record<
  `${TabName}Tab`,
  NavigatorScreenParams<Pick<Routes, TabName>> | undefined
>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The components for one feature's routes. */
export type Screens<Feature> = {
  [Name in keyof Feature & keyof Routes]: ComponentType<ScreenProps<Name>>;
};

/** The current tab's stack. */
export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Gives a function that switches to a tab's first screen. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return (tab) => navigation.navigate(`${tab}Tab`, { screen: tab, pop: true });
}
