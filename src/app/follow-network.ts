import type { NetworkStay } from '../filter/filter-state';
import { afterLearningName, afterPathChange, isNamed } from '../filter/network-stay';
import { UNNAMED_NETWORKS, wifiNetworkId } from '../model/network';
import { rememberNetwork } from '../policy/edits/remember-network';
import type { App } from './app';
import { keepIfEqual } from './keep-if-equal';

/**
 * The filter says when a stay on a network began, and the app adds the Wi-Fi's name, which iOS may
 * give to it alone. Without a filter (`reported` is null) the app tells stays apart by itself.
 */
export async function followNetwork(app: App, reported: NetworkStay | null): Promise<void> {
  const known = app.state.findings.network;
  const isSameStay = !reported || reported.joinedAt === known.joinedAt;
  const isNamedSince = reported !== null && reported.id !== known.id && isNamed(reported);
  if (isSameStay && !isNamedSince && !app.state.isNetworkInDoubt) return;

  app.update({ isNetworkInDoubt: false });
  const seen = await app.ports.network.current();
  const now = app.ports.clock.now();
  const hasMoved = seen !== null && seen.type !== known.type;
  const stay = reported ?? (hasMoved ? afterPathChange(known, seen.type, null, now) : known);
  const name = seen?.ssid ? { id: wifiNetworkId(seen.ssid), label: seen.ssid } : null;
  const network = name ? afterLearningName(stay, name.id, now) : stay;

  if (name && network !== stay) app.update({ wifiName: { id: name.id, joinedAt: stay.joinedAt } });
  app.changeFindings({ network: keepIfEqual(known, network) });
  const { id, label } = name ?? UNNAMED_NETWORKS[network.type];
  const isNew =
    seen && id === network.id && !app.state.setup.networks.some((other) => other.id === id);
  if (isNew) await app.edit(rememberNetwork({ id, label, type: network.type }));
}
