import { createContext, use, useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { SECOND, wallClockDate } from '../../src/model/time';
import type { Device } from './device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('The device has not started');
  return device;
}

export const usePhoneState = () => useStore(useDevice().phone.store);

export const useDeviceOptions = () => useStore(useDevice().options);

/** What the phone's wall clock shows. */
export function usePhoneTime(): Date {
  const { clock, store } = useDevice().phone;
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => store.subscribe(() => refresh()), [store]);
  useEffect(() => {
    const timer = setInterval(refresh, SECOND);
    return () => clearInterval(timer);
  }, []);
  return wallClockDate(clock, clock.now());
}
