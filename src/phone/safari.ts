import { Linking } from 'react-native';
import { netFilter } from '../../modules/net-filter/net-filter';
import type { SafariBlocker } from '../app/ports';

export const safari: SafariBlocker = {
  isEnabled: () => netFilter.isSafariBlockerEnabled(),
  reload: () => netFilter.reloadSafariBlocker(),
  async openSettings() {
    if (!(await netFilter.openSafariSettings())) await Linking.openSettings();
  },
};
