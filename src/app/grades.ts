import type { Decision, Rules } from '../filter/rules';
import { type AppTotal, listApps, type TrackerHost, trackerHosts } from '../history/queries/apps';
import type { Scope } from '../history/scope';
import { type Grading, gradedTrackers, gradingOf } from '../insights/grade';
import type { Grade } from '../model/grade';
import { mapInSlices } from '../model/slices';
import { appNameOf, browserIdsOf } from '../policy/apps';
import { hasPaidFeatures } from '../policy/tiers';
import type { App } from './app';
import { decisionUnder } from './decisions';
import { canFilter } from './filter-health';
import type { AppState } from './state';

export interface GradedApp extends Omit<AppTotal, 'appId'> {
  id: string;
  name: string;
  /** Null on the free tier. */
  grade: Grade | null;
}

export interface GradeReport {
  now: Grading;
  withNothingBlocked: Grading;
}

/** What the rules that hold at any time and on any network do with an app's host. */
export const standingDecision = (state: AppState, appId: string, host: string): Decision =>
  decisionUnder(state.standing, state, { appId, host, local: false });

const trackersToGrade = ({ setup }: AppState, appId: string, all: Map<string, TrackerHost[]>) =>
  gradedTrackers(all.get(appId) ?? [], browserIdsOf(setup).includes(appId));

/** On a phone that cannot filter, no rule ever blocks anything, so none earns an app points. */
const standingGrading = (state: AppState, appId: string, trackers: TrackerHost[]) =>
  gradingOf(
    trackers,
    (host) => canFilter(state) && standingDecision(state, appId, host)?.action === 'block',
  );

/** Under the same rules and within one scope, a grade moves only when its app meets a new tracker. */
const knownGrades = new WeakMap<Rules, Map<string, Grade>>();

async function graderFor(app: App, scope: Scope, totals: AppTotal[]) {
  const { state } = app;
  const known = knownGrades.get(state.standing) ?? new Map<string, Grade>();
  knownGrades.set(state.standing, known);
  const situation = JSON.stringify([scope, canFilter(state)]);
  const keyOf = ({ appId, trackerCount }: AppTotal) => `${situation} ${trackerCount} ${appId}`;
  const isAllKnown = totals.every((total) => known.has(keyOf(total)));
  const all = isAllKnown ? new Map() : await trackerHosts(await app.history(), scope);

  return (total: AppTotal): Grade => {
    const key = keyOf(total);
    const grade =
      known.get(key) ??
      standingGrading(state, total.appId, trackersToGrade(state, total.appId, all)).grade;
    known.set(key, grade);
    return grade;
  };
}

/** Every app with traffic in the scope, the most contacts first. */
export async function gradedApps(app: App, scope: Scope): Promise<GradedApp[]> {
  const totals = await listApps(await app.history(), scope);
  const gradeOf = hasPaidFeatures(app.state.tier) ? await graderFor(app, scope, totals) : null;
  return mapInSlices(totals, (total) => {
    const { appId: id, ...counts } = total;
    return { id, name: appNameOf(app.state.setup, id), grade: gradeOf?.(total) ?? null, ...counts };
  });
}

/** One app's grade with its arithmetic. Null on the free tier, and for an app with no traffic. */
export async function gradeReportOf(
  app: App,
  scope: Scope,
  total: AppTotal | null,
): Promise<GradeReport | null> {
  if (!total || !hasPaidFeatures(app.state.tier)) return null;
  const { appId } = total;
  const all = await trackerHosts(await app.history(), scope, appId);
  const trackers = trackersToGrade(app.state, appId, all);
  return {
    now: standingGrading(app.state, appId, trackers),
    withNothingBlocked: gradingOf(trackers, () => false),
  };
}
