import { CATALOG_VERSION, createClassifier } from '../catalog/classify';
import { canBecomeNeeded } from '../catalog/needed';
import { type History, openHistory } from '../history/history';
import type { Setup } from '../model/setup';
import { browserIdsOf } from '../policy/apps';
import type { Ports } from './ports';

/** How history sorts hosts into categories. It depends on which apps count as browsers. */
export function classifierOf(setup: Setup) {
  const browsers = browserIdsOf(setup).sort();
  return {
    classify: createClassifier((appId) => browsers.includes(appId)),
    classifierVersion: [CATALOG_VERSION, ...browsers].join(' '),
  };
}

export const openHistoryFor = (
  { database, files, clock, bundled }: Ports,
  currentSetup: () => Setup,
): Promise<History> =>
  openHistory({
    database,
    files,
    clock,
    bundled,
    ...classifierOf(currentSetup()),
    canBeNeeded: (appId, host) =>
      !browserIdsOf(currentSetup()).includes(appId) && canBecomeNeeded(host),
  });
