import type { Screens } from '../navigation/routes';
import { ImportScreen } from './import-screen';

export type ImportRoutes = { ImportReport: undefined };

export const importScreens: Screens<ImportRoutes> = { ImportReport: ImportScreen };
