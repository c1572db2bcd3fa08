import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { type HostStanding, standingOf } from '../../app/monitor/app-detail';
import { destinationLabel } from '../../history/destination';
import type { AppDestination } from '../../history/queries/destinations';
import type { NeededStatus } from '../../insights/needed';
import { markNotNeeded } from '../../policy/edits/apps';
import { SmallButton } from '../kit/button';
import { CategoryChip, Chip } from '../kit/chip';
import { Column, Inline } from '../kit/layout';
import { Row } from '../kit/row';
import { Text } from '../kit/text';
import { Toggle } from '../kit/toggle';
import { useEdit } from '../shell/actions';
import { useAppState } from '../shell/app-context';
import { companyNameOf, describeCounts, facts } from '../traffic/words';
import { useDomainSwitch } from './use-domain-switch';

const WHY_NEEDED: Record<NonNullable<NeededStatus>, string | null> = {
  firstParty: null,
  breaksApps: 'Blocking it is known to break apps.',
  learned: 'The app kept retrying and stalled without it, so lists now let it through.',
  maybe: 'The app went quiet after this was blocked.',
};

function VerdictChip({ standing, isReport }: { standing: HostStanding; isReport: boolean }) {
  const { isBlocked, isBlockedNow, decidedBy } = standing;
  if (decidedBy === 'allowlist') return <Chip label="On your allowlist" />;
  if (isReport) return isBlocked && <Chip label="Would be blocked" tone="red" icon={Ban} />;
  if (isBlocked !== isBlockedNow) {
    return <Chip label={isBlockedNow ? 'Blocked for now' : 'Allowed for now'} tone="yellow" />;
  }
  if (isBlocked) return <Chip label="Blocked" tone="red" icon={Ban} />;
  return decidedBy === 'appDomainAllow' && <Chip label="Allowed by you" />;
}

function Controls({ appId, standing }: { appId: string; standing: HostStanding }) {
  const { host, isBlocked, needed } = standing;
  const edit = useEdit();
  const flip = useDomainSwitch(appId);
  const unlearn = () =>
    edit(markNotNeeded({ appId, domain: host }), `${host} no longer counts as needed`);
  return (
    <Column gap="xs" centered>
      <Toggle
        label={`Block ${host}`}
        value={isBlocked}
        onChange={(blocked) => flip(standing, blocked)}
      />
      {needed === 'maybe' && (
        <SmallButton
          label="Allow"
          spokenLabel={`Allow ${host}`}
          onPress={() => flip(standing, false)}
        />
      )}
      {needed === 'learned' && (
        <SmallButton label="Undo" spokenLabel={`Undo: ${host} is not needed`} onPress={unlearn} />
      )}
    </Column>
  );
}

interface DomainRowProps {
  appId: string;
  destination: AppDestination;
}

export const DomainRow = memo(function DomainRow({ appId, destination }: DomainRowProps) {
  const { companyId, category, contacts, bytes, blocked, pageOnly } = destination;
  const standing = useAppState((state) => standingOf(state, appId, destination));
  const needed = standing?.needed;
  const why = needed && WHY_NEEDED[needed];
  return (
    <Row
      title={destinationLabel(destination)}
      subtitle={facts(companyId && companyNameOf(companyId), describeCounts({ contacts, bytes }))}
      accessory={standing && <Controls appId={appId} standing={standing} />}
    >
      <Inline gap="xs">
        <CategoryChip category={category} />
        {standing && <VerdictChip standing={standing} isReport={blocked === null} />}
        {needed === 'maybe' && <Chip label="May be needed" tone="yellow" />}
        {needed && needed !== 'maybe' && <Chip label="Needed" tone="blue" />}
        {pageOnly && <Chip label="From a page you opened" />}
      </Inline>
      {why && (
        <Text variant="footnote" color="secondary">
          {why}
        </Text>
      )}
    </Row>
  );
});
