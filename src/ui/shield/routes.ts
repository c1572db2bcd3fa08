import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type ShieldRoutes = {
  Shield: undefined;
  DomainBlocks: undefined;
  BrowserReport: undefined;
};

export const shieldScreens: Screens<ShieldRoutes> = {
  Shield: bareScreen('Shield'),
  DomainBlocks: bareScreen('Domain Blocks'),
  BrowserReport: bareScreen('Browser Report'),
};
