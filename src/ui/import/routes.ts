import { bareScreen } from '../navigation/bare-screen';
import type { Screens } from '../navigation/routes';

export type ImportRoutes = {
  ImportReport: undefined;
};

export const importScreens: Screens<ImportRoutes> = {
  ImportReport: bareScreen('Import Report'),
};
