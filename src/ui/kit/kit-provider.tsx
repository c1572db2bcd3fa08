import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type UiPorts, UiPortsContext } from '../ports';
import { ToastHost } from './toast';

export function KitProvider({ ports, children }: { ports: UiPorts; children: ReactNode }) {
  return (
    <UiPortsContext value={ports}>
      <GestureHandlerRootView>
        <ports.SafeAreaProvider>
          {children}
          <ToastHost />
        </ports.SafeAreaProvider>
      </GestureHandlerRootView>
    </UiPortsContext>
  );
}
