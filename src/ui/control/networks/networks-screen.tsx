import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { newWifiSchema } from '../../../policy/drafts/network';
import { addWifiNetwork, setHotspotProfile } from '../../../policy/edits/networks';
import { HeaderButton } from '../../kit/button';
import { Headline } from '../../kit/headline';
import { ListScreen } from '../../kit/list-screen';
import { Notice } from '../../kit/notice';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { useStack } from '../../navigation/routes';
import { useEdit } from '../../shell/actions';
import { useAppState } from '../../shell/app-context';
import { PausedChip } from '../parts/notices';
import { BackToAutomatic } from '../profiles/active-profile';
import { TRAVEL_LOOK, useActiveProfile } from '../profiles/profile-look';
import { ProfilePickerRow } from '../profiles/profile-picker-row';
import { useProfiles } from '../profiles/use-profiles';
import { NameSheet } from './name-sheet';
import { describeNetwork, NETWORK_LOOKS, nameStay, networkLook } from './network-look';
import { WifiNameNotice } from './wifi-name-notice';

export function NetworksScreen() {
  const stack = useStack();
  const edit = useEdit();
  const profiles = useProfiles();
  const active = useActiveProfile();
  const setup = useAppState((state) => state.setup);
  const stay = useAppState(({ findings }) => findings.network);
  const [isAdding, setIsAdding] = useState(false);
  const sections = useMemo(() => {
    const current = setup.networks.filter(({ id }) => id === stay.id);
    const others = setup.networks.filter(({ id }) => id !== stay.id);
    return [
      {
        title: 'Known networks',
        footer: 'A network’s profile turns on when you join it, and off when you leave.',
        items: [...current, ...others],
      },
    ];
  }, [setup.networks, stay.id]);
  return (
    <>
      <ListScreen
        title="Networks"
        actions={
          <HeaderButton icon={Plus} label="Add Wi-Fi network" onPress={() => setIsAdding(true)} />
        }
        header={
          <>
            <Headline title={`You are on ${nameStay(setup, stay)}`} detail={`${active.title}.`} />
            <WifiNameNotice />
            {setup.travel && (
              <Notice
                icon={TRAVEL_LOOK.icon}
                title="The travel setup is on"
                message="Until you turn it off, Travel stands in for the profiles of cellular and hotspots."
              />
            )}
            <BackToAutomatic />
            <Section footer="The profile for every hotspot that has none of its own.">
              <ProfilePickerRow
                {...NETWORK_LOOKS.hotspot}
                title="All Hotspots"
                none="None"
                value={setup.hotspotProfileId}
                onChange={(profileId) => edit(setHotspotProfile(profileId))}
              />
            </Section>
          </>
        }
        sections={sections}
        keyOf={({ id }) => id}
        renderItem={(network) => {
          const profile = profiles.find(({ id }) => id === network.profileId);
          return (
            <Row
              {...networkLook(network)}
              title={network.label}
              subtitle={describeNetwork(network, network.id === stay.id)}
              value={profile?.name}
              badge={profile?.isPaused && <PausedChip />}
              onPress={() => stack.navigate('NetworkDetail', { id: network.id })}
            />
          );
        }}
      />
      {isAdding && (
        <NameSheet
          title="Add Wi-Fi Network"
          label="Network name"
          footer="Spell it exactly as Settings shows it, capitals included. Networks that you join appear by themselves."
          schema={newWifiSchema(setup)}
          editOf={addWifiNetwork}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
