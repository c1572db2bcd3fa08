import Gauge from 'lucide-react-native/icons/gauge';
import { formatBytes } from '../../../model/quantities';
import type { Limit, Setup } from '../../../model/setup';
import { limitSubjectOf } from '../../../policy/compile/limits';

export const LIMIT_LOOK = { icon: Gauge, tone: 'green' } as const;

export const describeAllowance = ({
  capBytes,
  period,
}: Pick<Limit, 'capBytes' | 'period'>): string => `${formatBytes(capBytes)} per ${period}`;

export const nameLimit = (setup: Setup, limit: Limit): string =>
  `${limitSubjectOf(setup, limit)} (${describeAllowance(limit)})`;
