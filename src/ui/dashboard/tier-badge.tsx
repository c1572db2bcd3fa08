import { trialLeftOf } from '../../app/account/trial-left';
import type { AppState } from '../../app/state';
import { SmallButton } from '../kit/button';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';

function labelOf(state: AppState): string {
  const left = trialLeftOf(state);
  if (left) return `Trial · ${left}`;
  return state.tier.kind === 'pro' ? 'Pro' : 'Free';
}

export function TierBadge() {
  const stack = useStack();
  return <SmallButton label={useAppState(labelOf)} onPress={() => stack.navigate('Upgrade')} />;
}
