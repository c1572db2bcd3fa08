import type { Place } from '../../history/destination';
import type { Scope } from '../../history/scope';
import type { Screens } from '../navigation/routes';
import { MapScreen } from './map-screen';
import { PlaceScreen } from './place-screen';

export type MapRoutes = {
  Map: undefined;
  Place: { place: Place; scope: Scope };
};

export const mapScreens: Screens<MapRoutes> = {
  Map: MapScreen,
  Place: PlaceScreen,
};
