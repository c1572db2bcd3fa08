import { hostOf } from '../../history/destination';
import { type AppTotal, appTotal } from '../../history/queries/apps';
import { type AppDestination, appDestinations } from '../../history/queries/destinations';
import type { Scope } from '../../history/scope';
import { type NeededStatus, neededStatusOf } from '../../insights/needed';
import { domainSchema } from '../../model/host';
import { parseRuleId, type RuleKind } from '../../policy/rule-id';
import type { App } from '../app';
import { decisionUnder } from '../decisions';
import { type GradeReport, gradeReportOf, standingDecision } from '../grades';
import type { AppState } from '../state';

export interface AppDetail {
  /** Null for an app with no traffic. */
  total: AppTotal | null;
  grades: GradeReport | null;
  destinations: AppDestination[];
}

/** How the rules stand towards one of an app's hosts. */
export interface HostStanding {
  host: string;
  isBlocked: boolean;
  /** Differs from `isBlocked` under a profile, limit, schedule, pause or mobile-only block. */
  isBlockedNow: boolean;
  decidedBy: RuleKind | null;
  needed: NeededStatus;
}

export async function appDetailOf(app: App, scope: Scope, appId: string): Promise<AppDetail> {
  const history = await app.history();
  const total = await appTotal(history, scope, appId);
  return {
    total,
    grades: await gradeReportOf(app, scope, total),
    destinations: await appDestinations(history, scope, appId),
  };
}

/** Null where no rule could name the destination: an address, or a name such as `localhost`. */
export function standingOf(
  state: AppState,
  appId: string,
  destination: AppDestination,
): HostStanding | null {
  const host = hostOf(destination);
  if (host === null || !domainSchema.safeParse(host).success) return null;
  const decision = standingDecision(state, appId, host);
  const decidedBy = (decision && parseRuleId(decision.rule)?.kind) ?? null;
  const now = decisionUnder(state.rules, state, { appId, host, local: false });
  return {
    host,
    isBlocked: decision?.action === 'block',
    isBlockedNow: now?.action === 'block',
    decidedBy,
    // The doubt is about a list's block, and ends once the user has decided either way.
    needed: neededStatusOf(state, appId, host, decidedBy === 'list' ? destination.learned : null),
  };
}
