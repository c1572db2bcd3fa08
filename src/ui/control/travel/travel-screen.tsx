import { countOf } from '../../../model/quantities';
import { endTravel } from '../../../policy/edits/travel';
import { appsSilencedByTravel, travelLimitOf } from '../../../policy/travel';
import { IconTile } from '../../kit/avatar';
import { Button, HeaderButton, SmallButton } from '../../kit/button';
import { Headline } from '../../kit/headline';
import { ListScreen } from '../../kit/list-screen';
import { Row } from '../../kit/row';
import { Screen } from '../../kit/screen';
import { Section } from '../../kit/section';
import { EmptyState } from '../../kit/states';
import { useStack } from '../../navigation/routes';
import { useEdit } from '../../shell/actions';
import { useAppState } from '../../shell/app-context';
import { PaidNotice, usePaid } from '../../shell/paid';
import { facts } from '../../traffic/words';
import { describeAllowance } from '../limits/limit-look';
import { LimitRow } from '../limits/limit-row';
import { appLook } from '../parts/app-options';
import { BackToAutomatic } from '../profiles/active-profile';
import { TRAVEL_LOOK } from '../profiles/profile-look';

const OFFER = 'Silence heavy apps and cap roaming data';

function useTravel() {
  const stack = useStack();
  const edit = useEdit();
  const setup = useAppState((state) => state.setup);
  return {
    setup,
    appIds: appsSilencedByTravel(setup),
    limit: travelLimitOf(setup),
    openGuide: () => stack.navigate('TravelSetup'),
    turnOff: () => edit(endTravel, 'Travel setup turned off'),
  };
}

export function TravelCard() {
  const stack = useStack();
  const { isUnlocked } = usePaid('networkLimits');
  const { setup, appIds, limit, openGuide, turnOff } = useTravel();
  const cap = limit && (isUnlocked ? describeAllowance(limit) : 'Cap paused');
  return (
    <Section>
      {setup.travel ? (
        <Row
          {...TRAVEL_LOOK}
          title="Travel setup is on"
          subtitle={facts(`${countOf(appIds.length, 'app')} silenced`, cap)}
          accessory={
            <SmallButton
              label="Turn off"
              spokenLabel="Turn off the travel setup"
              onPress={turnOff}
            />
          }
          onPress={() => stack.navigate('Travel')}
        />
      ) : (
        <Row {...TRAVEL_LOOK} title="Travel Setup" subtitle={OFFER} onPress={openGuide} />
      )}
    </Section>
  );
}

export function TravelScreen() {
  const stack = useStack();
  const { setup, appIds, limit, openGuide, turnOff } = useTravel();
  if (!setup.travel) {
    return (
      <Screen title="Travel">
        <EmptyState
          icon={TRAVEL_LOOK.icon}
          title="The travel setup is off"
          message={`${OFFER}.`}
          action={{ label: 'Set it up', onPress: openGuide }}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      title="Travel"
      actions={<HeaderButton label="Edit" onPress={openGuide} />}
      header={
        <>
          <Headline
            leading={<IconTile {...TRAVEL_LOOK} size={48} />}
            title="The travel setup is on"
            detail={
              setup.travel.includesWifi
                ? 'On cellular, hotspots and Wi-Fi.'
                : 'On cellular and hotspots.'
            }
          />
          <BackToAutomatic />
          {limit && (
            <PaidNotice
              feature="networkLimits"
              title="Cellular data is not capped"
              message="The cap is part of Pro, and resumes when you unlock it."
            />
          )}
          <Section>
            {limit && <LimitRow limit={limit} />}
            <Row title="Usage by network" onPress={() => stack.navigate('Networks')} />
          </Section>
        </>
      }
      sections={[{ title: 'Silenced apps', items: appIds }]}
      keyOf={(appId) => appId}
      renderItem={(appId) => <Row {...appLook(setup, appId)} />}
      footer={<Button variant="tinted" label="Turn off" onPress={turnOff} />}
    />
  );
}
