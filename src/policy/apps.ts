import { BROWSER_IDS, catalogAppName } from '../catalog/apps';
import type { AppSettings, Setup } from '../model/setup';

const settingsByApp = new WeakMap<AppSettings[], Map<string, AppSettings>>();

export function appSettingsOf({ apps }: Pick<Setup, 'apps'>, appId: string): AppSettings {
  const byId = settingsByApp.get(apps) ?? new Map(apps.map((app) => [app.id, app]));
  settingsByApp.set(apps, byId);
  return byId.get(appId) ?? { id: appId, name: null, isBrowser: null, internetBlocked: false };
}

export const appNameOf = (setup: Pick<Setup, 'apps'>, appId: string): string =>
  appSettingsOf(setup, appId).name ?? catalogAppName(appId);

export function browserIdsOf(setup: Pick<Setup, 'apps'>): string[] {
  const marked = setup.apps.filter((app) => app.isBrowser).map(({ id }) => id);
  const known = BROWSER_IDS.filter((id) => appSettingsOf(setup, id).isBrowser === null);
  return [...known, ...marked];
}
