import type { Screens } from '../navigation/routes';
import { CannotFilterScreen } from './cannot-filter-screen';

export type OnboardingRoutes = { CannotFilter: undefined };

export const onboardingScreens: Screens<OnboardingRoutes> = { CannotFilter: CannotFilterScreen };
