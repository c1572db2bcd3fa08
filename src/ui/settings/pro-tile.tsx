import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { IconTile } from '../kit/avatar';

export function ProTile({ size }: { size: number }) {
  return <IconTile icon={ShieldPlus} tone="indigo" size={size} />;
}
