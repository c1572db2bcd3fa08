import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canFilter } from '../../app/filter-health';
import { type HostStanding, standingOf } from '../../app/monitor/app-detail';
import { protectionOf } from '../../app/monitor/protection';
import { destinationLabel } from '../../history/destination';
import type { AppDestination } from '../../history/queries/destinations';
import { markNotNeeded } from '../../policy/edits/apps';
import { SmallButton } from '../kit/button';
import { CategoryChip, Chip } from '../kit/chip';
import { Inline } from '../kit/layout';
import { Row } from '../kit/row';
import { Text } from '../kit/text';
import { Toggle } from '../kit/toggle';
import { useEdit } from '../shell/actions';
import { useAppState } from '../shell/app-context';
import { SPACE } from '../theme';
import { companyNameOf, describeCounts, facts } from '../traffic/words';
import { useDomainSwitch } from './use-domain-switch';

function VerdictChip({ standing, isReport }: { standing: HostStanding; isReport: boolean }) {
  const { isBlocked, isBlockedNow, decidedBy } = standing;
  const isFilterOff = useAppState((state) => protectionOf(state) === 'off');
  if (decidedBy === 'allowlist') return <Chip label="On your allowlist" />;
  if (isReport || isFilterOff)
    return isBlocked && <Chip label="Would be blocked" tone="red" icon={Ban} />;
  if (isBlocked !== isBlockedNow) {
    return <Chip label={isBlockedNow ? 'Blocked for now' : 'Allowed for now'} tone="yellow" />;
  }
  if (isBlocked) return <Chip label="Blocked" tone="red" icon={Ban} />;
  return decidedBy === 'appDomainAllow' && <Chip label="Allowed by you" />;
}

function Advice({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View style={styles.advice}>
      <Text variant="footnote" color="secondary" style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  );
}

function NeededAdvice({ appId, standing }: { appId: string; standing: HostStanding }) {
  const { host, needed } = standing;
  const edit = useEdit();
  const flip = useDomainSwitch(appId);
  if (needed === 'maybe') {
    return (
      <Advice text="May be needed: the app went quiet after this was blocked.">
        <SmallButton
          label="Allow"
          spokenLabel={`Allow ${host}`}
          onPress={() => flip(standing, false)}
        />
      </Advice>
    );
  }
  if (needed !== 'learned') return null;
  const unlearn = () =>
    edit(markNotNeeded({ appId, domain: host }), `${host} no longer counts as needed`);
  return (
    <Advice text="The app stalled without it and kept retrying, so lists now let it through.">
      <SmallButton label="Undo" spokenLabel={`Undo: ${host} is not needed`} onPress={unlearn} />
    </Advice>
  );
}

interface DomainRowProps {
  appId: string;
  destination: AppDestination;
}

export const DomainRow = memo(function DomainRow({ appId, destination }: DomainRowProps) {
  const { companyId, category, contacts, bytes, blocked, pageOnly } = destination;
  const standing = useAppState((state) => standingOf(state, appId, destination));
  const flip = useDomainSwitch(appId);
  const canBlock = useAppState(canFilter);
  const toggle = standing && (
    <Toggle
      blocks
      label={`Block ${standing.host}`}
      value={standing.isBlocked}
      disabled={!canBlock}
      onChange={(isOn) => flip(standing, isOn)}
    />
  );
  return (
    <>
      <Row
        dense
        title={destinationLabel(destination)}
        subtitle={facts(companyId && companyNameOf(companyId), describeCounts({ contacts, bytes }))}
        accessory={toggle}
      >
        <Inline gap="xs">
          <CategoryChip category={category} />
          {standing && <VerdictChip standing={standing} isReport={blocked === null} />}
          {standing?.needed && standing.needed !== 'maybe' && <Chip label="Needed" tone="blue" />}
          {pageOnly && <Chip label="From a page you opened" />}
        </Inline>
      </Row>
      {standing?.needed && <NeededAdvice appId={appId} standing={standing} />}
    </>
  );
});

const styles = StyleSheet.create({
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  words: { flex: 1 },
});
