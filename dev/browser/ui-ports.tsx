import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { SwitchProps, TimePickerProps, UiPorts } from '../../src/ui/ports';
import { alert } from './alert';
import { ChartFrame } from './chart-frame';
import { useDeviceOptions } from './device-context';
import { StackHeader } from './stack-header';

/** From this width frame.css draws a phone, with a status bar and a home indicator. */
const FRAMED_WIDTH = 800;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FRAMED_INSETS = { ...NO_INSETS, top: 50, bottom: 22 };

export const useIsFramed = () => useWindowDimensions().width >= FRAMED_WIDTH;

function SafeAreaProvider({ children }: { children: ReactNode }) {
  const insets = useIsFramed() ? FRAMED_INSETS : NO_INSETS;
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

function Switch({ accessibilityLabel, value, disabled, trackColor, onValueChange }: SwitchProps) {
  return (
    <input
      className="switch"
      style={{ color: trackColor?.true }}
      type="checkbox"
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      checked={value}
      disabled={disabled}
      onChange={({ target }) => onValueChange(target.checked)}
    />
  );
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <input
      className="time-picker"
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value || value)}
    />
  );
}

export const browserUi: UiPorts = {
  ChartHost: ChartFrame,
  TimePicker,
  Switch,
  SafeAreaProvider,
  useTextScale: () => useDeviceOptions().textScale,
  alert,
  stackOptions: {
    header: (props) => <StackHeader {...props} />,
    // Otherwise the screen below loses its size, and a list on it mounts every row at once.
    presentation: 'transparentModal',
    contentStyle: { backgroundColor: 'var(--screen)' },
  },
};
