import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { netFilter } from '../../modules/net-filter/net-filter';
import type { Consent, NetworkInfo } from '../app/ports';

// By default NetInfo calls a Google server every minute, to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });

function consentOf({ status, granted, ios }: LocationPermissionResponse): Consent {
  if (status === PermissionStatus.UNDETERMINED) return 'undecided';
  return granted && ios?.accuracy !== 'reduced' ? 'granted' : 'denied';
}

export const network: NetworkInfo = {
  async current() {
    // Asking for one interface reads afresh. So does `refresh`, but it also announces a change,
    // which would have the app ask again without end.
    const wifi = await NetInfo.fetch(NetInfoStateType.wifi);
    if (wifi.type === NetInfoStateType.wifi && wifi.isConnected) {
      const type = (await netFilter.isPathExpensive()) ? 'hotspot' : 'wifi';
      return { type, ssid: wifi.details.ssid || null };
    }
    switch ((await NetInfo.fetch()).type) {
      case NetInfoStateType.cellular:
        return { type: 'cellular', ssid: null };
      case NetInfoStateType.ethernet:
        return { type: 'ethernet', ssid: null };
      default:
        return null;
    }
  },
  onChange: (listener) => NetInfo.addEventListener(listener),
  nameConsent: async () => consentOf(await getForegroundPermissionsAsync()),
  requestNameConsent: async () => consentOf(await requestForegroundPermissionsAsync()),
};
