import { HOUR, MINUTE, momentOf } from '../../model/time';
import type { Overrides } from '../../policy/overrides';
import type { App } from '../app';

export const PAUSE_LENGTHS = [15 * MINUTE, HOUR, 8 * HOUR];
export const BRIEF_ALLOW_LENGTH = 15 * MINUTE;

/** The app's own moment is up to a minute old, and has to lie inside the new span. */
function spanFromNow(app: App, length: number) {
  const moment = momentOf(app.ports.clock);
  app.update({ moment });
  return { from: moment.at, until: moment.at + length };
}

/** Each app has at most one override of each kind. */
function replace<Kind extends 'pauses' | 'briefAllows'>(
  app: App,
  kind: Kind,
  appId: string | null,
  ...replacement: Overrides[Kind]
): Promise<void> {
  const { overrides } = app.state.install;
  const others = overrides[kind].filter((override) => override.appId !== appId);
  return app.changeInstall({ overrides: { ...overrides, [kind]: [...others, ...replacement] } });
}

/** Rests the tracker lists for one app, or (null) for all. The filter ends it by itself. */
export const pauseBlocking = (app: App, appId: string | null, length: number): Promise<void> =>
  replace(app, 'pauses', appId, { appId, ...spanFromNow(app, length) });

export const resumeBlocking = (app: App, appId: string | null): Promise<void> =>
  replace(app, 'pauses', appId);

/** One domain at a time, so that it is clear which one fixed the app. */
export const allowBriefly = (app: App, appId: string, domain: string): Promise<void> =>
  replace(app, 'briefAllows', appId, { appId, domain, ...spanFromNow(app, BRIEF_ALLOW_LENGTH) });

export const endBriefAllow = (app: App, appId: string): Promise<void> =>
  replace(app, 'briefAllows', appId);
