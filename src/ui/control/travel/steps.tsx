import type { FieldErrors } from 'react-hook-form';
import type { TravelProposal } from '../../../app/control/travel';
import { UNNAMED_NETWORKS } from '../../../model/network';
import { formatBytes, nameSome } from '../../../model/quantities';
import { type TravelDraft, travelDraftSchema } from '../../../policy/drafts/travel';
import { profilesSetAsideByTravel } from '../../../policy/travel';
import { Headline } from '../../kit/headline';
import { Notice } from '../../kit/notice';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { SwitchRow } from '../../kit/toggle';
import { useAppState } from '../../shell/app-context';
import { ProChip, usePaid } from '../../shell/paid';
import { AllowanceSection } from '../limits/allowance-section';
import { describeAllowance, LIMIT_LOOK } from '../limits/limit-look';
import { NETWORK_LOOKS } from '../networks/network-look';
import { appLook } from '../parts/app-options';
import { ChooseAppsRow } from '../parts/apps-section';
import { toggled } from '../parts/draft';
import { AllowlistNotice, NotificationsNotice, PausedChip } from '../parts/notices';
import { nameApps } from '../parts/words';
import { TRAVEL_LOOK } from '../profiles/profile-look';

interface StepProps {
  proposal: TravelProposal;
  values: TravelDraft;
  errors: FieldErrors<TravelDraft>;
  set(change: Partial<TravelDraft>): void;
}

function basisOf({ apps, isFromMobileNetworks }: TravelProposal): string {
  if (apps.length === 0) return 'No usage is measured yet, so choose the apps yourself.';
  return isFromMobileNetworks
    ? 'These used the most data on cellular and hotspots lately.'
    : 'Nothing is measured on mobile networks yet. These used the most data overall.';
}

export function AppsStep({ proposal, values: { silencedAppIds }, set }: StepProps) {
  const setup = useAppState((state) => state.setup);
  const usage = new Map(proposal.apps.map(({ id, bytes }) => [id, formatBytes(bytes)]));
  const silence = (appIds: string[]) => set({ silencedAppIds: appIds });
  return (
    <>
      <Headline title="Silence the heavy apps" detail={basisOf(proposal)} />
      <Section footer="A silenced app has no connection, even while you use it: iOS does not tell background traffic apart.">
        {[...new Set([...usage.keys(), ...silencedAppIds])].map((appId) => {
          const look = appLook(setup, appId);
          return (
            <SwitchRow
              key={appId}
              {...look}
              label={`Silence ${look.title}`}
              subtitle={usage.get(appId)}
              blocks
              value={silencedAppIds.includes(appId)}
              onChange={() => silence(toggled(silencedAppIds, appId))}
            />
          );
        })}
        <ChooseAppsRow title="Silenced Apps" appIds={silencedAppIds} onChange={silence} />
      </Section>
    </>
  );
}

export function CapStep({ values, errors, set }: StepProps) {
  const { isUnlocked, ifUnlocked } = usePaid('networkLimits');
  const isTrial = useAppState(({ tier }) => tier.kind === 'trial');
  const toggle = () => set({ hasCap: !values.hasCap });
  return (
    <>
      <Headline
        title="Cap your roaming data"
        detail="iOS does not tell apps when you roam, so all cellular data counts."
      />
      <Section
        footer={
          isTrial && values.hasCap
            ? 'This cap is part of Pro, and pauses when the trial ends.'
            : undefined
        }
      >
        <SwitchRow
          title="Cap cellular data"
          badge={!isUnlocked && <ProChip />}
          value={values.hasCap}
          onChange={(turnsOn) => (turnsOn ? ifUnlocked(toggle) : toggle())}
        />
      </Section>
      {values.hasCap && (
        <AllowanceSection
          scope="network"
          targetId={UNNAMED_NETWORKS.cellular.id}
          values={values}
          errors={errors}
          set={set}
        />
      )}
    </>
  );
}

export function ReviewStep({ values, set }: StepProps) {
  const setup = useAppState((state) => state.setup);
  const { silencedAppIds, cap, includesWifi } = travelDraftSchema.parse(values);
  const { isUnlocked } = usePaid('networkLimits');
  const setAside = nameSome(profilesSetAsideByTravel(setup).map(({ name }) => name));
  return (
    <>
      <Headline
        title="Ready to go"
        detail="Travel stays on from one network to the next, until you turn it off."
      />
      <Section>
        <Row
          {...TRAVEL_LOOK}
          title="Silenced apps"
          subtitle={nameApps(setup, silencedAppIds) || 'None'}
        />
        <Row
          {...LIMIT_LOOK}
          title="Cellular cap"
          badge={cap && !isUnlocked && <PausedChip />}
          subtitle={cap ? describeAllowance(cap) : 'None'}
        />
      </Section>
      <Section
        footer={
          includesWifi
            ? 'The apps stay silent on hotel Wi-Fi too. A Wi-Fi network with a profile of its own keeps it.'
            : 'Travel holds on cellular and hotspots, and the apps catch up on Wi-Fi.'
        }
      >
        <SwitchRow
          {...NETWORK_LOOKS.wifi}
          title="Also on Wi-Fi"
          value={includesWifi}
          onChange={(isOn) => set({ includesWifi: isOn })}
        />
      </Section>
      {setAside !== '' && (
        <Notice
          title={`Travel stands in for ${setAside}`}
          message="On cellular and hotspots, until you turn the travel setup off."
        />
      )}
      <AllowlistNotice stopsApps />
      {cap && <NotificationsNotice missed="the cap is near or reached" />}
    </>
  );
}
