import { ownHosts } from '../../history/queries/own-hosts';
import { seenApps } from '../../history/queries/seen';
import {
  type Breakage,
  breakageOf,
  type ProposedBlock,
  type SeenApps,
} from '../../insights/breakage';
import type { App } from '../app';

async function readSeenApps(app: App, { appId }: ProposedBlock): Promise<SeenApps> {
  const history = await app.history();
  const appIds = appId === undefined ? await seenApps(history) : [appId];
  return { appIds, ownHosts: await ownHosts(history, appId) };
}

/** What a block may break. Rules can be edited while history is unreadable, so that is no error. */
export async function checkBlock(app: App, block: ProposedBlock): Promise<Breakage> {
  const seen = await readSeenApps(app, block).catch(() => ({ appIds: [], ownHosts: [] }));
  return breakageOf(app.state, seen, block);
}
