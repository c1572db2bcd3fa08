import Ban from 'lucide-react-native/icons/ban';
import { useMemo, useState } from 'react';
import { coveredBy } from '../../catalog/covered-by';
import { countOf } from '../../model/quantities';
import type { DomainBlock, Setup } from '../../model/setup';
import { addDomainBlock, removeDomainBlock, unblockCompany } from '../../policy/edits/domains';
import type { ListSection } from '../kit/grouped-list';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useApp, useAppState } from '../shell/app-context';
import { companyNameOf } from '../traffic/words';
import { DomainSheet } from './domain-sheet';
import { type ListedRule, RuleList } from './rule-list';
import { useBlockWarning } from './use-block-warning';

const SCOPES = [
  { scope: 'everywhere', title: 'Everywhere', subtitle: 'On every network' },
  { scope: 'mobileOnly', title: 'Mobile only', subtitle: 'On cellular data and hotspots' },
] as const;

function BlockSheet({ onClose }: { onClose(): void }) {
  const { clock } = useApp().ports;
  const mayBlock = useBlockWarning();
  const [chosen, choose] = useState<DomainBlock['scope']>('everywhere');
  const footer = useAppState(({ health }) =>
    health.kind === 'unsupported'
      ? 'This iPhone cannot filter apps, so only Everywhere has an effect, and only in Safari.'
      : 'Connections that are already open may finish.',
  );
  return (
    <DomainSheet
      title="Block a Domain"
      editFor={(domain) => addDomainBlock(domain, chosen, clock.now())}
      confirm={(domain) => mayBlock([domain])}
      onClose={onClose}
    >
      <Section title="Block it" footer={footer}>
        {SCOPES.map(({ scope, ...words }) => (
          <Row key={scope} {...words} checked={scope === chosen} onPress={() => choose(scope)} />
        ))}
      </Section>
    </DomainSheet>
  );
}

function sectionsOf({ domainBlocks, companyBlocks, allowlist }: Setup): ListSection<ListedRule>[] {
  const isAllowed = coveredBy(allowlist);
  const ruleOf = ({ domain }: DomainBlock) => ({
    title: domain,
    subtitle: isAllowed(domain) ? 'Overridden by the allowlist' : undefined,
    removal: removeDomainBlock(domain),
  });
  const companies = companyBlocks.map(({ companyId, sparesNeeded }) => ({
    title: companyNameOf(companyId),
    subtitle: sparesNeeded ? 'All its domains but the needed ones' : 'All its domains',
    removal: unblockCompany(companyId),
  }));
  return [
    ...SCOPES.map(({ scope, title }) => ({
      title,
      items: domainBlocks.filter((block) => block.scope === scope).map(ruleOf),
    })),
    { title: 'Companies', items: companies },
  ];
}

export function DomainBlocksScreen() {
  const setup = useAppState((state) => state.setup);
  const sections = useMemo(() => sectionsOf(setup), [setup]);
  const { domainBlocks, companyBlocks } = setup;
  const blocked = [
    domainBlocks.length > 0 && countOf(domainBlocks.length, 'domain'),
    companyBlocks.length > 0 && countOf(companyBlocks.length, 'company', 'companies'),
  ];
  return (
    <RuleList
      title="Domain Blocks"
      headline={{
        title: `You block ${blocked.filter(Boolean).join(' and ')}`,
        detail: 'These hold for all apps. A block for one app is on that app’s page.',
      }}
      empty={{
        icon: Ban,
        title: 'No domain blocks',
        message:
          'Block a domain for all apps: everywhere, or only on mobile networks to save data.',
        actionLabel: 'Block a domain',
      }}
      sections={sections}
      AddSheet={BlockSheet}
    />
  );
}
