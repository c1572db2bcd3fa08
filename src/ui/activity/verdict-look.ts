import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';

const BLOCKED = { icon: Ban, tone: 'red', was: 'Blocked', wouldBe: 'Would be blocked' } as const;
const ALLOWED = {
  icon: Check,
  tone: 'green',
  was: 'Allowed',
  wouldBe: 'Would be allowed',
} as const;

export const lookOf = ({ blocked }: { blocked: boolean }) => (blocked ? BLOCKED : ALLOWED);
