import type { AppDomain, AppSettings } from '../../model/setup';
import { appSettingsOf } from '../apps';
import { type Edit, newId, upsert } from './edit';

const isAbout = (subject: AppDomain) => (other: AppDomain) =>
  other.appId === subject.appId && other.domain === subject.domain;

export const changeApp =
  (appId: string, change: Partial<Omit<AppSettings, 'id'>>): Edit =>
  (setup) => {
    const app = { ...appSettingsOf(setup, appId), ...change };
    const saysNothing = app.name === null && app.isBrowser === null && !app.internetBlocked;
    const others = setup.apps.filter(({ id }) => id !== appId);
    return { ...setup, apps: saysNothing ? others : [...others, app] };
  };

export const setAppDomainRule =
  ({ appId, domain }: AppDomain, blocked: boolean): Edit =>
  (setup) => {
    const rule = { id: newId(), appId, domain, blocked };
    return { ...setup, appDomainRules: upsert(setup.appDomainRules, rule, isAbout(rule)) };
  };

export const removeAppDomainRule =
  (subject: AppDomain): Edit =>
  (setup) => ({
    ...setup,
    appDomainRules: setup.appDomainRules.filter((rule) => !isAbout(subject)(rule)),
  });

/** Sends a learned needed domain back to the lists, for good. */
export const markNotNeeded =
  ({ appId, domain }: AppDomain): Edit =>
  (setup) => ({
    ...setup,
    notNeeded: upsert(setup.notNeeded, { appId, domain }, isAbout({ appId, domain })),
  });
