import { View } from 'react-native';
import { useUiPorts } from '../ports';
import { useTheme } from '../theme';
import { Row, type RowProps } from './row';

interface ToggleProps {
  /** What VoiceOver calls the switch. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  /** On means blocked, so it is red: green always means that something works. */
  blocks?: boolean;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, blocks, disabled }: ToggleProps) {
  const { Switch } = useUiPorts();
  const { tones } = useTheme();
  // iOS's switch aligns itself to the start, which would put it at the top of a row.
  return (
    <View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={blocks ? { true: tones.red.solid } : undefined}
      />
    </View>
  );
}

type SwitchRowProps = Omit<RowProps, 'value' | 'accessory'> &
  Omit<ToggleProps, 'label'> & { label?: string };

/** A row that ends in a switch, which is named after the title unless `label` says otherwise. */
export function SwitchRow({ label, value, onChange, blocks, disabled, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      accessory={<Toggle label={label ?? row.title} {...{ value, onChange, blocks, disabled }} />}
    />
  );
}
