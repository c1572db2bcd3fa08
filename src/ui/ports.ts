import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ComponentType, createContext, type ReactNode, type Ref, use } from 'react';

export interface ChartHostProps {
  /** The whole page. It loads nothing else. */
  html: string;
  /** `postMessage` raises a `message` event on the page's window. */
  ref: Ref<{ postMessage(message: string): void }>;
  /** Gets what the page posts through `window.ReactNativeWebView`, or to its parent window. */
  onMessage(message: string): void;
}

export interface TimePickerProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
}

export interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  disabled?: boolean;
  trackColor?: { true: string };
  onValueChange(value: boolean): void;
}

export interface AlertButton {
  text: string;
  style: 'default' | 'cancel' | 'destructive';
  onPress(): void;
}

/** The parts of the screens that the platform draws. */
export interface UiPorts {
  ChartHost: ComponentType<ChartHostProps>;
  TimePicker: ComponentType<TimePickerProps>;
  Switch: ComponentType<SwitchProps>;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  /** The text size that the user has chosen, beside the default. */
  useTextScale(): number;
  alert(title: string, message: string | undefined, buttons: AlertButton[]): void;
  /** Laid over the options of every stack screen. */
  stackOptions?: NativeStackNavigationOptions;
}

export const UiPortsContext = createContext<UiPorts | null>(null);

export function useUiPorts(): UiPorts {
  const ports = use(UiPortsContext);
  if (!ports) throw new Error('The kit is used outside <KitProvider>');
  return ports;
}
