import { format } from 'date-fns/format';
import type { DaySpan } from '../../app/monitor/usage-report';
import { companyById } from '../../catalog/companies';
import type { Counts } from '../../history/queries/totals';
import { LIVE, type Scope } from '../../history/scope';
import { countOf, formatBytes, formatCount } from '../../model/quantities';
import { dateOfDay, type LocalDay } from '../../model/time';

/** Joins the facts of a subtitle, leaving out those that do not apply. */
export const facts = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "24 contacts · 3 blocked · 1.2 MB", of which a report has only the first. */
export const describeCounts = ({ contacts, blocked, bytes }: Partial<Counts>): string =>
  facts(
    contacts !== undefined && countOf(contacts, 'contact'),
    blocked ? `${formatCount(blocked)} blocked` : null,
    bytes ? formatBytes(bytes) : null,
  );

export const companyNameOf = (companyId: string): string =>
  companyById(companyId)?.name ?? 'Unknown company';

/** "Google heard from 14 of your apps today". */
export const heardFrom = (companyId: string, appCount: number, period: string): string =>
  `${companyNameOf(companyId)} heard from ${appCount > 0 ? formatCount(appCount) : 'none'} of your apps ${period}`;

export const formatDay = (day: LocalDay, pattern = 'd MMM'): string =>
  format(dateOfDay(day), pattern);

export const dayNameOf = (day: LocalDay, today: LocalDay): string =>
  ['Today', 'Yesterday'][today - day] ?? formatDay(day, 'EEEE d MMMM');

export const formatSpan = ({ fromDay, toDay }: DaySpan, between = '–'): string =>
  fromDay === toDay
    ? formatDay(fromDay, 'EEEE d MMM')
    : `${formatDay(fromDay)} ${between} ${formatDay(toDay)}`;

/** The end of a sentence about a scope: "today", "in the last 7 days", "in this report". */
export function periodOf(scope: Scope, today: LocalDay): string {
  if (scope.source !== LIVE) return 'in this report';
  const days = scope.toDay - scope.fromDay + 1;
  if (scope.toDay === today) return days === 1 ? 'today' : `in the last ${days} days`;
  return `${days === 1 ? 'on' : 'from'} ${formatSpan(scope, 'to')}`;
}
