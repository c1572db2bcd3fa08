import { entriesOf, foreignDomainsUnder } from '../../catalog/companies';
import type { AllowRow, BlockRow, VerdictRow } from '../../filter/snapshot';
import type { CompanyBlock, Setup } from '../../model/setup';
import { ruleId } from '../rule-id';
import type { CompileFacts } from './facts';
import { sparing } from './needed';
import { allow, block, hotspotsAnd, skip } from './rows';

/** Each app's own rules, the most specific domain first. */
export function appDomainRows(setup: Setup, { overrides }: CompileFacts): (AllowRow | BlockRow)[] {
  const brief = overrides.briefAllows.map(({ appId, domain, from, until }) =>
    allow({ apps: [appId], hosts: [domain], from, until }, ruleId('briefAllow', domain)),
  );
  const standing = [...setup.appDomainRules]
    .sort((a, b) => b.domain.length - a.domain.length)
    .map(({ appId, domain, blocked }) => {
      const when = { apps: [appId], hosts: [domain] };
      return blocked
        ? block(when, 'domain', ruleId('appDomainBlock', domain))
        : allow(when, ruleId('appDomainAllow', domain));
    });
  return [...brief, ...standing];
}

export function domainBlockRows(setup: Setup): BlockRow[] {
  const onMobile = hotspotsAnd(['cellular'], setup);
  // Blocks that always hold come first, so that they are the ones that explanations name.
  const domainsOf = (scope: string) =>
    setup.domainBlocks.flatMap((block) => (block.scope === scope ? block.domain : []));
  return [
    ...domainsOf('everywhere').map((domain) =>
      block({ hosts: [domain] }, 'domain', ruleId('domainBlock', domain)),
    ),
    ...domainsOf('mobileOnly').flatMap((domain) =>
      onMobile.map((when) =>
        block({ ...when, hosts: [domain] }, 'domain', ruleId('mobileBlock', domain)),
      ),
    ),
  ];
}

function companyRow({ companyId }: CompanyBlock): BlockRow {
  const hosts = entriesOf(companyId).map(({ domain }) => domain);
  const when = { hosts, unless: [{ hosts: foreignDomainsUnder(companyId) }] };
  return block(when, 'domain', ruleId('companyBlock', companyId));
}

export function companyRows(setup: Setup, needed: AllowRow[]): VerdictRow[] {
  const outright = setup.companyBlocks.filter((block) => !block.sparesNeeded).map(companyRow);
  const lenient = setup.companyBlocks.filter((block) => block.sparesNeeded).map(companyRow);
  if (lenient.length === 0) return outright;
  const spared = needed.map(({ when }) => skip(when));
  return [...outright, ...sparing(setup, spared, lenient)];
}
