import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import type { NetworkType } from '../../src/model/network';
import { useDevice, usePhoneState } from '../browser/device-context';
import { Card, InputSetting, PanelButton, SwitchSetting } from './controls';

const MAX_SSID_LENGTH = 32;

export function NetworkCard() {
  const { phone } = useDevice();
  const { network, isOffline, filterReadsNames } = usePhoneState();
  const [name, setName] = useState(network.ssid ?? '');

  function joinButton(type: NetworkType, label: string) {
    const ssid = type === 'cellular' ? null : name.trim() || null;
    const isJoined = !isOffline && network.type === type && network.ssid === ssid;
    return (
      <PanelButton aria-pressed={isJoined} onClick={() => phone.join({ type, ssid })}>
        {label}
      </PanelButton>
    );
  }

  return (
    <Card title="Network" icon={Wifi} tone="blue">
      <InputSetting
        label="Wi-Fi name"
        placeholder="Cannot be read"
        maxLength={MAX_SSID_LENGTH}
        value={name}
        onChange={({ target }) => setName(target.value)}
      />
      <div className="buttons">
        {joinButton('wifi', 'Wi-Fi')}
        {joinButton('hotspot', 'Hotspot')}
        {joinButton('cellular', 'Cellular')}
        <PanelButton aria-pressed={isOffline} onClick={() => phone.set({ isOffline: true })}>
          Offline
        </PanelButton>
      </div>
      <SwitchSetting
        label="The filter can read Wi-Fi names"
        value={filterReadsNames}
        onChange={(value) => phone.set({ filterReadsNames: value })}
      />
    </Card>
  );
}
