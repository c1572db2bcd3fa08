import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect } from 'react';
import { isNamed } from '../../../filter/network-stay';
import { isWifi, limitsOnNetwork } from '../../../policy/networks';
import { Notice } from '../../kit/notice';
import { useApp, useAppState } from '../../shell/app-context';
import { useConsent } from '../parts/consent';

const WHY_LOCATION =
  'iOS gives Wi-Fi names only to apps that may see your precise location. The app reads the name alone, and never where you are.';

/** Asks for location, or says why the name of a Wi-Fi network may be missing. */
export function WifiNameNotice() {
  const app = useApp();
  const { network } = app.ports;
  const { consent, action } = useConsent({
    name: 'location',
    read: () => network.nameConsent(),
    request: () => network.requestNameConsent(),
  });
  const { isNameMissing, wasNamedByApp, doNamesMatter } = useAppState(
    ({ findings: { network: stay }, wifiName, setup }) => ({
      isNameMissing: isWifi(stay) && !isNamed(stay),
      wasNamedByApp: wifiName?.joinedAt === stay.joinedAt,
      doNamesMatter: setup.networks
        .filter(isNamed)
        .some(
          ({ id, profileId, treatAsHotspot }) =>
            profileId || treatAsHotspot || limitsOnNetwork(setup, id).length > 0,
        ),
    }),
  );
  useEffect(() => {
    if (consent) app.update({ isNetworkInDoubt: true });
  }, [app, consent]);

  if (!consent) return null;
  if (consent !== 'granted') {
    const title =
      consent === 'denied'
        ? 'Wi-Fi networks cannot be told apart'
        : 'Give each Wi-Fi its own profile';
    return (
      <Notice
        kind={doNamesMatter ? 'warning' : 'info'}
        icon={MapPin}
        title={title}
        message={WHY_LOCATION}
        action={action}
      />
    );
  }
  if (isNameMissing) {
    return (
      <Notice
        icon={MapPin}
        title="iOS has not named the Wi-Fi that you are on"
        message="Check that Precise Location is on for this app."
        action={action}
      />
    );
  }
  if (!wasNamedByApp || !doNamesMatter) return null;
  return (
    <Notice
      title="Open this app after joining a Wi-Fi"
      message="iOS named the current one only once the app was open. Until then a network counts as “name unknown”, and its own profile and limits wait."
    />
  );
}
