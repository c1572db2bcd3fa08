import { covers } from '../../model/host';
import type { AppDomain } from '../../model/setup';
import { removeAppDomainRule, setAppDomainRule } from '../../policy/edits/apps';
import type { Edit } from '../../policy/edits/edit';
import type { App } from '../app';
import { standingDecision } from '../grades';
import { compileRules } from '../state';

/**
 * Blocks or allows a domain for an app, with a rule of its own only where the other rules would
 * not do so. Flipping a switch there and back therefore leaves nothing behind.
 */
export const switchDomain =
  ({ state, ports }: App, subject: AppDomain, blocked: boolean): Edit =>
  (setup) => {
    const without = { ...state, setup: removeAppDomainRule(subject)(setup) };
    const compiled = { ...without, ...compileRules(without, ports.config.ownAppId) };
    const decision = standingDecision(compiled, subject.appId, subject.domain);
    const needsRule = (decision?.action === 'block') !== blocked;
    return needsRule ? setAppDomainRule(subject, blocked)(setup) : without.setup;
  };

/** Takes every entry that covers a host off the allowlist. */
export const stopAllowlisting =
  (host: string): Edit =>
  (setup) => ({ ...setup, allowlist: setup.allowlist.filter((domain) => !covers(domain, host)) });
