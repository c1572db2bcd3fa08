import { trialLeftOf } from '../../app/account/trial-left';
import type { AppState } from '../../app/state';
import { nameSome } from '../../model/quantities';
import { paidPartsOf } from '../../policy/paid-setup';
import type { PaidFeature } from '../../policy/tiers';
import { Headline } from '../kit/headline';
import { Notice } from '../kit/notice';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import type { ScreenProps } from '../navigation/routes';
import { useApp, useAppState } from '../shell/app-context';
import { ProTile } from './pro-tile';
import { PurchaseButtons } from './purchase-buttons';
import { TierTable } from './tier-table';

const PITCHES: Record<PaidFeature, string> = {
  lists: 'Pro blocks more trackers',
  grades: 'Pro grades every app',
  profiles: 'Pro adds more profiles',
  groups: 'Pro blocks whole groups',
  schedules: 'Pro follows a schedule',
  networkLimits: 'Pro caps each network',
  history: 'Pro looks further back',
};

function headlineOf(state: AppState, feature?: PaidFeature) {
  if (state.tier.kind === 'pro') {
    return { title: 'You have Pro', detail: 'Everything is unlocked. Thank you.' };
  }
  const left = trialLeftOf(state);
  if (left) {
    return {
      title: `Your trial ends in ${left}`,
      detail: 'Pay once to keep Pro, or go on with the free version.',
    };
  }
  return {
    title: feature ? PITCHES[feature] : 'Unlock the full shield',
    detail: 'Pay once. No subscription.',
  };
}

function PausedSection({ title }: { title: string }) {
  const parts = paidPartsOf(useAppState(({ setup }) => setup));
  if (parts.length === 0) return null;
  return (
    <Section title={title} footer="Paused rules are kept, and resume as soon as you unlock Pro.">
      {parts.map(({ feature, amount, names }) => (
        <Row key={feature} title={amount} subtitle={nameSome(names)} />
      ))}
    </Section>
  );
}

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const feature = route.params?.feature;
  const { entitlements } = useApp().ports;
  const tier = useAppState((state) => state.tier.kind);
  const health = useAppState((state) => state.health.kind);
  const lacksFilter = health === 'unsupported' || health === 'refused' || health === 'off';
  const isForSale = tier !== 'pro';
  return (
    <Screen title="Upgrade">
      <Headline
        {...useAppState((state) => headlineOf(state, feature))}
        leading={<ProTile size={56} />}
      />
      {isForSale && health === 'unsupported' && (
        <Notice
          kind="warning"
          title="Most of Pro cannot work on this iPhone"
          message="Here it adds only more tracker lists for Safari, and grades for imported reports."
        />
      )}
      <TierTable highlighted={isForSale ? feature : undefined} marksFilter={lacksFilter} />
      {isForSale && entitlements && <PurchaseButtons entitlements={entitlements} />}
      {isForSale && !entitlements && <Notice title="Pro is not for sale in this version" />}
      {isForSale && (
        <PausedSection title={tier === 'free' ? 'Paused now' : 'Pauses when the trial ends'} />
      )}
    </Screen>
  );
}
