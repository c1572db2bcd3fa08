import { MINUTE, momentOf } from '../model/time';
import { withoutEnded } from '../policy/overrides';
import { trialAt } from '../policy/trial';
import type { App } from './app';
import { followFilter } from './filter-health';
import { followHistory } from './follow-history';
import { followNetwork } from './follow-network';

async function followClock(app: App): Promise<void> {
  const { moment: before, install } = app.state;
  const moment = momentOf(app.ports.clock);
  if (moment.minuteOfWeek !== before.minuteOfWeek || Math.abs(moment.at - before.at) >= MINUTE) {
    app.update({ moment });
  }
  await app.changeInstall({ trial: install.trial && trialAt(install.trial, moment.at) });
}

/** Follows the clock, the filter and the network, none of which waits for history. */
export function followPhone(app: App): Promise<void> {
  return app.phoneTurn.runExclusive(async () => {
    try {
      await followClock(app);
      await app.publish();
    } finally {
      // Even if the rules could not be written: the filter's health has to show just that.
      await followNetwork(app, await followFilter(app));
    }
    const { install, findings } = app.state;
    const overrides = withoutEnded(
      install.overrides,
      app.ports.clock.now(),
      findings.network.joinedAt,
    );
    await app.changeInstall({ overrides });
    await app.publish();
  });
}

/** Brings the app up to date with all that has happened, and the filter with what follows from it. */
export async function catchUp(app: App): Promise<void> {
  await followPhone(app);
  await followHistory(app);
}
