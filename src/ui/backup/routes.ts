import type { Screens } from '../navigation/routes';
import { BackupScreen } from './backup-screen';

export type BackupRoutes = { Backup: undefined };

export const backupScreens: Screens<BackupRoutes> = { Backup: BackupScreen };
