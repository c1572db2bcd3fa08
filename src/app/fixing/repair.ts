import { type RecentBlock, recentBlocks } from '../../history/queries/recent-blocks';
import { neededKindOf } from '../../insights/needed';
import { rankSuspects, type Suspect } from '../../insights/repair';
import type { BlockReason } from '../../model/flow';
import { DAY } from '../../model/time';
import type { App } from '../app';
import { decisionUnder } from '../decisions';

const LOOK_BACK = DAY;

export interface Diagnosis {
  /** The ids of rules in the app's way that allowing a domain cannot overcome. */
  obstacles: string[];
  /** Hosts that are still blocked, and can be allowed for this app. */
  suspects: Suspect[];
}

const yieldsToAllow = (reason: BlockReason) => reason === 'tracker' || reason === 'domain';

/** Looks for what breaks an app among its recent blocks, as the rules stand now. */
export async function diagnose(app: App, appId: string): Promise<Diagnosis> {
  const now = app.ports.clock.now();
  const blocks = await recentBlocks(await app.history(), appId, now - LOOK_BACK);
  const { state } = app;
  const decide = (host: string | null) =>
    decisionUnder(state.rules, state, { appId, host, local: false });

  const forWholeApp = decide(null);
  if (forWholeApp?.action === 'block') return { obstacles: [forWholeApp.rule], suspects: [] };

  const obstacles = new Set<string>();
  const allowable: RecentBlock[] = [];
  for (const block of blocks.filter(({ kind }) => kind === 'host')) {
    const decision = decide(block.destination);
    if (decision?.action !== 'block') continue;
    if (yieldsToAllow(decision.reason)) allowable.push(block);
    else obstacles.add(decision.rule);
  }
  const evidence = allowable.map((block) => ({
    ...block,
    isNeeded: neededKindOf(state, appId, block.destination) !== null,
  }));
  return { obstacles: [...obstacles], suspects: rankSuspects(evidence, now) };
}
