import { ownHosts } from '../../history/queries/own-hosts';
import { seenApps } from '../../history/queries/seen';
import {
  type Breakage,
  breakageOf,
  type ProposedBlock,
  type SeenApps,
} from '../../insights/breakage';
import type { App } from '../app';

async function readSeenApps(app: App): Promise<SeenApps> {
  const history = await app.history();
  return { appIds: await seenApps(history), ownHosts: await ownHosts(history) };
}

/** What a block may break. Rules can be edited while history is unreadable, so that is no error. */
export async function checkBlock(app: App, block: ProposedBlock): Promise<Breakage> {
  const seen = await readSeenApps(app).catch(() => ({ appIds: [], ownHosts: [] }));
  return breakageOf(app.state, seen, block);
}
