import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type ControlRoutes = {
  Control: undefined;
  Profiles: undefined;
  Limits: undefined;
};

export const controlScreens: Screens<ControlRoutes> = {
  Control: bareScreen('Control'),
  Profiles: bareScreen('Profiles'),
  Limits: bareScreen('Limits'),
};
