import type { NetworkStay } from '../../filter/filter-state';
import type { Decision } from '../../filter/rules';
import type { Verdict } from '../../insights/explain';
import type { Edit } from '../../policy/edits/edit';
import type { App } from '../app';
import { decisionUnder } from '../decisions';
import { type AppState, compileRules } from '../state';

/** Stands for an app that no rule names. */
export const ANY_APP = '';

/** A connection that the user asks about. Without a network it is on the current one. */
export interface Question {
  appId: string;
  host: string | null;
  local?: boolean;
  networkId?: string | null;
}

const verdictOf = (decision: Decision): Verdict => ({
  blocked: decision?.action === 'block',
  rule: decision?.rule ?? null,
});

function stayOn({ setup, findings }: AppState, networkId: Question['networkId']): NetworkStay {
  const current = findings.network;
  const other = setup.networks.find(({ id }) => id === networkId && id !== current.id);
  // A later stay, since a profile that was chosen by hand ends with this one.
  return other ? { id: other.id, type: other.type, joinedAt: current.joinedAt + 1 } : current;
}

export function verdictNow(state: AppState, question: Question, rules = state.rules): Verdict {
  const { appId, host, local = false, networkId } = question;
  return verdictOf(decisionUnder(rules, state, { appId, host, local }, stayOn(state, networkId)));
}

/** Tries an edit out without saving it. */
export function verdictAfter({ state, ports }: App, edit: Edit, question: Question): Verdict {
  const { rules } = compileRules({ ...state, setup: edit(state.setup) }, ports.config.ownAppId);
  return verdictNow(state, question, rules);
}
