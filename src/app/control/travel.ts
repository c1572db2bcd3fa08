import { SYSTEM_SERVICES } from '../../catalog/needed';
import { type Usage, usageTotals } from '../../history/queries/usage';
import { UNNAMED_NETWORKS } from '../../model/network';
import { sum } from '../../model/quantities';
import { browserIdsOf } from '../../policy/apps';
import { beginTravel } from '../../policy/edits/travel';
import { isMobile } from '../../policy/networks';
import type { TravelPlan } from '../../policy/travel';
import type { App } from '../app';
import { returnToAutomatic } from './profiles';
import { recentUsageScope } from './usage';

const MOST_LISTED = 6;
const HEAVY_SHARE = 0.1;

export interface TravelProposal {
  /** The heaviest first. */
  apps: Usage[];
  proposedAppIds: string[];
  /** Otherwise nothing was measured there, and all networks stand in. */
  isFromMobileNetworks: boolean;
}

/** Proposes the apps with a tenth of the data or more, but no browser: a traveller needs one. */
export async function proposeTravel(app: App): Promise<TravelProposal> {
  const history = await app.history();
  const { setup } = app.state;
  const spared = [app.ports.config.ownAppId, ...SYSTEM_SERVICES.flatMap(({ appIds }) => appIds)];
  const usageOn = async (networkIds?: string[]) => {
    const usage = await usageTotals(history, recentUsageScope(app.state), 'app', networkIds);
    return usage.filter(({ id, bytes }) => bytes > 0 && !spared.includes(id));
  };
  const mobile = [UNNAMED_NETWORKS.hotspot, ...setup.networks.filter(isMobile)];
  const onMobile = await usageOn(mobile.map(({ id }) => id));
  const usage = onMobile.length > 0 ? onMobile : await usageOn();

  const total = sum(usage.map(({ bytes }) => bytes));
  const browsers = browserIdsOf(setup);
  const apps = usage.slice(0, MOST_LISTED);
  const proposedAppIds = apps
    .filter(({ id, bytes }) => bytes >= total * HEAVY_SHARE && !browsers.includes(id))
    .map(({ id }) => id);
  return { apps, proposedAppIds, isFromMobileNetworks: onMobile.length > 0 };
}

export async function startTravel(app: App, plan: TravelPlan): Promise<void> {
  await app.edit(beginTravel(plan));
  // A manual choice would stand over it.
  await returnToAutomatic(app);
}
