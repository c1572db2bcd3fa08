import Compass from 'lucide-react-native/icons/compass';
import { Row } from '../kit/row';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { useSafariBlocker } from './use-safari-blocker';

export function SafariRow() {
  const stack = useStack();
  const { data: isOn, isSuccess } = useSafariBlocker();
  const whileOn = useAppState(({ safariFailure }) => (safariFailure ? 'Not updated' : 'On'));
  const status = isOn ? whileOn : 'Off';
  return (
    <Row
      icon={Compass}
      title="Safari Blocker"
      value={isSuccess ? status : undefined}
      onPress={() => stack.navigate('SafariBlocker')}
    />
  );
}
