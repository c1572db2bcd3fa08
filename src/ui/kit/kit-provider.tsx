import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type UiPorts, UiPortsContext } from '../ports';
import { DarkContext } from '../theme';
import { ToastHost } from './toast';

export function KitProvider({ ports, children }: { ports: UiPorts; children: ReactNode }) {
  return (
    <UiPortsContext value={ports}>
      <DarkContext value={useColorScheme() === 'dark'}>
        <GestureHandlerRootView>
          <ports.SafeAreaProvider>
            {children}
            <ToastHost />
          </ports.SafeAreaProvider>
        </GestureHandlerRootView>
      </DarkContext>
    </UiPortsContext>
  );
}
