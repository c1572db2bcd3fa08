import { appHosts } from '../../history/queries/app-hosts';
import type { Scope } from '../../history/scope';
import { sum } from '../../model/quantities';
import { mapInSlices } from '../../model/slices';
import type { App } from '../app';
import { standingDecision } from '../grades';

/** A report has no verdicts, so this counts the contacts that the standing rules would stop. */
export async function countWouldBeBlocked(
  app: App,
  scope: Scope,
  companyId?: string,
): Promise<number> {
  const pairs = await appHosts(await app.history(), scope, companyId);
  const { state } = app;
  return sum(
    await mapInSlices(pairs, ({ appId, host, contacts }) =>
      standingDecision(state, appId, host)?.action === 'block' ? contacts : 0,
    ),
  );
}
