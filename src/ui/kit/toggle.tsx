import { useUiPorts } from '../ports';
import { Row, type RowProps } from './row';

interface ToggleProps {
  /** What VoiceOver calls the switch. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { Switch } = useUiPorts();
  return (
    <Switch accessibilityLabel={label} value={value} onValueChange={onChange} disabled={disabled} />
  );
}

type SwitchRowProps = Omit<RowProps, 'value' | 'accessory'> &
  Omit<ToggleProps, 'label'> & { label?: string };

/** A row that ends in a switch, which is named after the title unless `label` says otherwise. */
export function SwitchRow({ label, value, onChange, disabled, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      accessory={
        <Toggle label={label ?? row.title} value={value} onChange={onChange} disabled={disabled} />
      }
    />
  );
}
