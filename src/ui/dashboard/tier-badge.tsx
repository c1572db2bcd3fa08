import type { AppState } from '../../app/state';
import { HOUR, MINUTE } from '../../model/time';
import { TRIAL_LENGTH } from '../../policy/tiers';
import { SmallButton } from '../kit/button';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';

function labelOf({ tier, moment }: AppState): string {
  if (tier.kind !== 'trial') return tier.kind === 'pro' ? 'Pro' : 'Free';
  // The moment follows the clock by the minute, so it may lie just before the trial's start.
  const left = Math.min(tier.endsAt - moment.at, TRIAL_LENGTH);
  return `Trial · ${left >= HOUR ? `${Math.ceil(left / HOUR)} h` : `${Math.ceil(left / MINUTE)} min`}`;
}

export function TierBadge() {
  const stack = useStack();
  return <SmallButton label={useAppState(labelOf)} onPress={() => stack.navigate('Upgrade')} />;
}
