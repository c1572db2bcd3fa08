import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import type { BlockRow, Conditions, Meter, VerdictRow } from '../../filter/snapshot';
import { formatBytes } from '../../model/quantities';
import type { Limit, Setup } from '../../model/setup';
import { dateOfDay, dayOfDate, type LocalDay } from '../../model/time';
import { appNameOf } from '../apps';
import { networkLabelOf } from '../networks';
import { ruleId } from '../rule-id';
import { isPaidLimit } from '../tiers';
import { type CompileFacts, paidIf } from './facts';
import { block, essentials, skip } from './rows';

export const WARNING_PERCENT = 80;
const A_MONDAY: LocalDay = 4;
/** How far a monthly limit knows its billing days, should the app never run again. */
const MONTHS_BACK = 12;
const MONTHS_AHEAD = 60;

export const PERIOD_WORDS = {
  day: { current: 'today', next: 'tomorrow' },
  week: { current: 'this week', next: 'Monday' },
  month: { current: 'this month', next: 'the next billing day' },
};

function periodsOf({ period, resetDay }: Limit, today: LocalDay) {
  if (period === 'day') return { periodStarts: [A_MONDAY], periodDays: 1 };
  if (period === 'week') return { periodStarts: [A_MONDAY], periodDays: 7 };
  const periodStarts = Array.from({ length: MONTHS_BACK + MONTHS_AHEAD }, (_, position) => {
    const month = addMonths(dateOfDay(today), position - MONTHS_BACK);
    return dayOfDate(setDate(month, Math.min(resetDay, getDaysInMonth(month))));
  });
  return { periodStarts, periodDays: 30 };
}

/** What a limit applies to, in the user's words. */
export function limitSubjectOf(setup: Setup, { scope, targetId }: Limit): string {
  if (scope === 'app') return appNameOf(setup, targetId ?? '');
  return scope === 'network' ? networkLabelOf(setup, targetId) : 'This iPhone';
}

function noticesOf(setup: Setup, limit: Limit): Meter['notices'] {
  const subject = limitSubjectOf(setup, limit);
  const cap = formatBytes(limit.capBytes);
  const { current, next } = PERIOD_WORDS[limit.period];
  return {
    ok: {
      title: `${subject}: under the data limit again`,
      body: `The limit is ${cap} ${current}.`,
    },
    warning: {
      title: `${subject}: data limit warning`,
      body: `${WARNING_PERCENT}% or more of ${cap} is used ${current}.`,
    },
    reached: {
      title: `${subject}: data limit reached`,
      body: `${cap} is used ${current}. Connections are blocked until ${next}.`,
    },
  };
}

const whileLive = ({ profileId }: Limit): Conditions =>
  profileId ? { profiles: [profileId] } : {};

export function scopeOf({ scope, targetId }: Limit): Conditions {
  if (scope === 'device' || targetId === null) return {};
  return scope === 'app' ? { apps: [targetId] } : { networks: [targetId] };
}

export const meterOf = (setup: Setup, limit: Limit, today: LocalDay): Meter => ({
  id: limit.id,
  when: whileLive(limit),
  appId: limit.scope === 'app' ? limit.targetId : null,
  networkId: limit.scope === 'network' ? limit.targetId : null,
  warningBytes: Math.ceil((limit.capBytes * WARNING_PERCENT) / 100),
  capBytes: limit.capBytes,
  ...periodsOf(limit, today),
  notices: noticesOf(setup, limit),
});

export const metersOf = (setup: Setup, facts: CompileFacts): Meter[] =>
  setup.limits.flatMap((limit) =>
    paidIf(isPaidLimit(limit), facts, [meterOf(setup, limit, facts.today)]),
  );

export function limitRows({ limits }: Setup, facts: CompileFacts): VerdictRow[] {
  const rowsOf = (limit: Limit): BlockRow[] => {
    const when = { ...scopeOf(limit), ...whileLive(limit), exhausted: limit.id };
    return paidIf(isPaidLimit(limit), facts, [block(when, 'limit', ruleId('limit', limit.id))]);
  };
  return [
    skip({ local: true }),
    ...limits.filter(({ scope }) => scope === 'app').flatMap(rowsOf),
    ...essentials(facts.ownAppId).map(skip),
    ...limits.filter(({ scope }) => scope !== 'app').flatMap(rowsOf),
  ];
}
