import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type MapRoutes = {
  Map: undefined;
};

export const mapScreens: Screens<MapRoutes> = {
  Map: bareScreen('Map'),
};
