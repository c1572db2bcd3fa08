import { isGroupBlocked } from '../../app/control/groups';
import { limitStatusOf } from '../../app/control/limits';
import { scheduleStatusOf } from '../../app/control/schedules';
import { formatCount } from '../../model/quantities';
import { groupsInUse } from '../../policy/groups';
import { hasPaidFeatures, paidProfileIds } from '../../policy/tiers';
import { Chip } from '../kit/chip';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import type { ScreenProps } from '../navigation/routes';
import { GROUP_LOOK } from './groups/group-look';
import { LIMIT_LOOK } from './limits/limit-look';
import { NETWORK_LOOKS, nameStay } from './networks/network-look';
import { useSituation } from './parts/situation';
import {
  ActiveProfileHeadline,
  BackToAutomatic,
  EmptyProfileNotice,
} from './profiles/active-profile';
import { profileLook } from './profiles/profile-look';
import { ProfileTiles } from './profiles/profile-tiles';
import { SCHEDULE_LOOK } from './schedules/schedule-look';
import { TravelCard } from './travel/travel-screen';

/** The states that are worth a glance, the most pressing first. */
const NOTABLE = [
  { kind: 'reached', word: 'reached', tone: 'red' },
  { kind: 'warning', word: 'near the cap', tone: 'orange' },
  { kind: 'blocked', word: 'blocked', tone: 'red' },
  { kind: 'running', word: 'on now', tone: 'green' },
  { kind: 'paused', word: 'paused', tone: 'gray' },
] as const;

/** The end of a row, from the state of each record behind it: what is notable, or how many there are. */
function summaryOf(kinds: (string | false)[]) {
  const notable = NOTABLE.find(({ kind }) => kinds.includes(kind));
  if (!notable) return { value: kinds.length > 0 ? formatCount(kinds.length) : 'None' };
  const count = kinds.filter((kind) => kind === notable.kind).length;
  return { badge: <Chip tone={notable.tone} label={`${formatCount(count)} ${notable.word}`} /> };
}

export function ControlScreen({ navigation }: ScreenProps<'Control'>) {
  const situation = useSituation();
  const { setup, tier, findings } = situation;
  const isFree = !hasPaidFeatures(tier);
  const paidIds = paidProfileIds(setup);
  const inUse = groupsInUse(setup);
  const rows = [
    {
      title: 'Profiles',
      ...profileLook(),
      ...summaryOf(setup.profiles.map(({ id }) => isFree && paidIds.has(id) && 'paused')),
    },
    {
      title: 'Groups',
      ...GROUP_LOOK,
      ...summaryOf(
        setup.groups.map((group) =>
          isFree
            ? inUse.includes(group) && 'paused'
            : isGroupBlocked(situation, group.id) && 'blocked',
        ),
      ),
    },
    {
      title: 'Limits',
      ...LIMIT_LOOK,
      ...summaryOf(setup.limits.map((limit) => limitStatusOf(situation, limit).kind)),
    },
    { title: 'Networks', ...NETWORK_LOOKS.wifi, value: nameStay(setup, findings.network) },
    {
      title: 'Schedules',
      ...SCHEDULE_LOOK,
      ...summaryOf(setup.schedules.map((schedule) => scheduleStatusOf(situation, schedule).kind)),
    },
  ] as const;
  return (
    <Screen title="Control">
      <ActiveProfileHeadline />
      <ProfileTiles />
      <EmptyProfileNotice />
      <BackToAutomatic />
      <Section>
        {rows.map((row) => (
          <Row key={row.title} {...row} onPress={() => navigation.navigate(row.title)} />
        ))}
      </Section>
      <TravelCard />
    </Screen>
  );
}
