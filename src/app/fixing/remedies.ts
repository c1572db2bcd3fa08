import type { Verdict } from '../../insights/explain';
import { domainSchema } from '../../model/host';
import type { AppDomain } from '../../model/setup';
import { removeAppDomainRule, setAppDomainRule } from '../../policy/edits/apps';
import { addDomainBlock, addToAllowlist, removeDomainBlock } from '../../policy/edits/domains';
import type { Edit } from '../../policy/edits/edit';
import { parseRuleId } from '../../policy/rule-id';
import type { App } from '../app';
import { ANY_APP, type Question, verdictAfter, verdictNow } from './verdicts';

/** An edit that turns a verdict round. */
export interface Remedy {
  kind: 'allowForApp' | 'removeBlock' | 'allowForAll' | 'blockForApp' | 'blockForAll';
  domain: string;
  edit: Edit;
}

export interface Advice {
  verdict: Verdict;
  remedies: Remedy[];
  /** Where there is no remedy: the rule that no rule on a domain can overcome. */
  obstacle: Verdict | null;
}

/** For the one app and for all, each with the mildest edit first. */
type Candidates = [forApp: Remedy[], forAll: Remedy[]];

function waysToAllow(subject: AppDomain, { rule }: Verdict): Candidates {
  const { domain } = subject;
  const { kind, key = '' } = parseRuleId(rule ?? '') ?? {};
  const forApp: Remedy[] = [
    { kind: 'allowForApp', domain, edit: setAppDomainRule(subject, false) },
  ];
  const forAll: Remedy[] = [{ kind: 'allowForAll', domain, edit: addToAllowlist(domain) }];
  if (kind === 'appDomainBlock') {
    forApp.unshift({ kind: 'allowForApp', domain, edit: removeAppDomainRule(subject) });
  }
  if (kind === 'domainBlock' || kind === 'mobileBlock') {
    forAll.unshift({ kind: 'removeBlock', domain: key, edit: removeDomainBlock(key) });
  }
  return [forApp, forAll];
}

function waysToBlock(subject: AppDomain, now: number): Candidates {
  const { domain } = subject;
  // It takes the place of this app's exception, and of a block on mobile networks only.
  const everywhere: Edit = (setup) =>
    [
      removeAppDomainRule(subject),
      removeDomainBlock(domain),
      addDomainBlock(domain, 'everywhere', now),
    ].reduce((edited, edit) => edit(edited), setup);
  return [
    [{ kind: 'blockForApp', domain, edit: setAppDomainRule(subject, true) }],
    [{ kind: 'blockForAll', domain, edit: everywhere }],
  ];
}

/** What the rules do with a connection now. Each remedy has been tried on them, and works. */
export function adviseOn(app: App, question: Question): Advice {
  const verdict = verdictNow(app.state, question);
  const domain = domainSchema.safeParse(question.host).data;
  if (!domain) return { verdict, remedies: [], obstacle: null };

  const subject = { appId: question.appId, domain };
  // The allowlist would get past a cap or an app block too, which nobody means by "allow".
  const byDomainRule = verdictAfter(app, setAppDomainRule(subject, !verdict.blocked), question);
  if (byDomainRule.blocked === verdict.blocked) {
    return { verdict, remedies: [], obstacle: byDomainRule };
  }

  const [forApp, forAll] = verdict.blocked
    ? waysToAllow(subject, verdict)
    : waysToBlock(subject, app.ports.clock.now());
  const isSoForOthers =
    verdictNow(app.state, { ...question, appId: ANY_APP }).blocked === verdict.blocked;
  const offered = [
    question.appId === ANY_APP ? [] : forApp,
    verdict.blocked && !isSoForOthers ? [] : forAll,
  ];
  const works = ({ edit }: Remedy) => verdictAfter(app, edit, question).blocked !== verdict.blocked;
  return { verdict, remedies: offered.flatMap((ways) => ways.find(works) ?? []), obstacle: null };
}
