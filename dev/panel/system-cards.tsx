import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { eraseDevice } from '../browser/device';
import { useDevice, useDeviceOptions, usePhoneState } from '../browser/device-context';
import { Card, ChoiceSetting, PanelButton, SwitchSetting } from './controls';

const TEXT_SIZES = { 1: 'Default', 1.35: 'Largest standard', 1.65: 'Accessibility' };

export function PermissionsCard() {
  const { phone } = useDevice();
  const state = usePhoneState();
  return (
    <Card title="Filter and permissions" icon={ShieldCheck} tone="green">
      <ChoiceSetting
        label="Filter prompt"
        value={state.permissionAnswer}
        options={{ on: 'Grant', refused: 'Refuse', unsupported: 'This phone cannot filter' }}
        // A filter that is on goes off, as it would in Settings, so that the app has to ask again.
        onChange={(permissionAnswer) => phone.set({ permissionAnswer, permission: 'off' })}
      />
      <ChoiceSetting
        label="Other prompts"
        value={state.consentAnswer}
        options={{ granted: 'Allow', denied: 'Don’t allow' }}
        onChange={(consentAnswer) =>
          phone.set({ consentAnswer, nameConsent: 'undecided', notificationConsent: 'undecided' })
        }
      />
      <SwitchSetting
        label="The filter has stopped"
        value={state.isFilterStopped}
        onChange={(isFilterStopped) => phone.set({ isFilterStopped })}
      />
      <SwitchSetting
        label="Safari extension allowed"
        value={state.isSafariBlockerOn}
        onChange={(isSafariBlockerOn) => phone.set({ isSafariBlockerOn })}
      />
    </Card>
  );
}

export function PhoneCard() {
  const { options } = useDevice();
  const { isAppOpen, textScale } = useDeviceOptions();
  const erase = () =>
    confirm('Erase the simulated phone, with the app’s setup and history?') && eraseDevice();
  return (
    <Card title="Phone" icon={Smartphone} tone="gray">
      <ChoiceSetting<string>
        label="Text size"
        value={String(textScale)}
        options={TEXT_SIZES}
        onChange={(scale) => options.setState({ textScale: Number(scale) })}
      />
      <div className="buttons">
        <PanelButton onClick={() => options.setState({ isAppOpen: !isAppOpen })}>
          {isAppOpen ? 'Close the app' : 'Open the app'}
        </PanelButton>
        <PanelButton onClick={erase}>Erase the phone</PanelButton>
      </div>
    </Card>
  );
}
