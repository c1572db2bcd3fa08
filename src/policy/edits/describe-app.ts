import { BROWSER_IDS, catalogAppName } from '../../catalog/apps';
import { changeApp } from './apps';
import type { Edit } from './edit';

/** Stores only what differs from the catalog, so that a better catalog still reaches the rest. */
export const describeApp = (
  appId: string,
  { name, isBrowser }: { name: string; isBrowser: boolean },
): Edit =>
  changeApp(appId, {
    name: name === catalogAppName(appId) ? null : name,
    isBrowser: isBrowser === BROWSER_IDS.includes(appId) ? null : isBrowser,
  });
