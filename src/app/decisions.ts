import type { Endpoints } from '../filter/attempt';
import { factsOfNewFlow } from '../filter/decider';
import type { Decision, Rules } from '../filter/rules';
import type { AppState } from './state';

type Situation = Pick<AppState, 'findings' | 'meters' | 'moment'>;

/** What `rules` would do with a new connection now, on the current network or another. */
export function decisionUnder(
  rules: Rules,
  { findings, meters, moment }: Situation,
  endpoints: Endpoints,
  network = findings.network,
): Decision {
  return rules.decide(factsOfNewFlow({ rules, state: { network, meters }, moment }, endpoints));
}
