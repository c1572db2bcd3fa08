import Lock from 'lucide-react-native/icons/lock';
import { hasPaidFeatures, type PaidFeature } from '../../policy/tiers';
import { Chip } from '../kit/chip';
import { Notice } from '../kit/notice';
import { useStack } from '../navigation/routes';
import { useAppState } from './app-context';

export function usePaid(feature: PaidFeature) {
  const stack = useStack();
  const isUnlocked = useAppState(({ tier }) => hasPaidFeatures(tier));
  const offerUpgrade = () => stack.navigate('Upgrade', { feature });
  return {
    isUnlocked,
    offerUpgrade,
    /** Runs the action, or on the free tier opens Upgrade instead. */
    ifUnlocked: (action: () => unknown) => void (isUnlocked ? action() : offerUpgrade()),
  };
}

/** Marks what the free tier cannot turn on. */
export function ProChip() {
  return <Chip label="Pro" tone="indigo" icon={Lock} />;
}

interface PaidNoticeProps {
  feature: PaidFeature;
  title: string;
  message?: string;
}

/** Shown only on the free tier. */
export function PaidNotice({ feature, ...words }: PaidNoticeProps) {
  const { isUnlocked, offerUpgrade } = usePaid(feature);
  if (isUnlocked) return null;
  return <Notice icon={Lock} {...words} action={{ label: 'See Pro', onPress: offerUpgrade }} />;
}
