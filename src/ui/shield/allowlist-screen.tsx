import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { countOf } from '../../model/quantities';
import { addToAllowlist, removeFromAllowlist } from '../../policy/edits/domains';
import { useAppState } from '../shell/app-context';
import { DomainSheet } from './domain-sheet';
import { RuleList } from './rule-list';

function AllowSheet({ onClose }: { onClose(): void }) {
  return <DomainSheet title="Allow a Domain" editFor={addToAllowlist} onClose={onClose} />;
}

export function AllowlistScreen() {
  const allowlist = useAppState(({ setup }) => setup.allowlist);
  const sections = useMemo(
    () => [{ items: allowlist.map((title) => ({ title, removal: removeFromAllowlist(title) })) }],
    [allowlist],
  );
  return (
    <RuleList
      title="Allowlist"
      headline={{
        title: `${countOf(allowlist.length, 'domain is', 'domains are')} always allowed`,
        detail: 'The allowlist beats every list, block, profile and limit, in every app.',
      }}
      empty={{
        icon: CircleCheck,
        title: 'The allowlist is empty',
        message:
          'A domain that you add here is never blocked: not by a list, a profile or a limit.',
        actionLabel: 'Allow a domain',
      }}
      sections={sections}
      AddSheet={AllowSheet}
    />
  );
}
