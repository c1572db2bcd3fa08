import { type TimePickerProps, useUiPorts } from '../ports';
import { Row } from './row';

export function TimeRow(props: TimePickerProps) {
  const { TimePicker } = useUiPorts();
  return <Row title={props.label} accessory={<TimePicker {...props} />} />;
}
