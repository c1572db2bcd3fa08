import Plus from 'lucide-react-native/icons/plus';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ScheduleStatus, scheduleStatusOf } from '../../../app/control/schedules';
import type { Schedule } from '../../../model/setup';
import { saveSchedule } from '../../../policy/edits/schedules';
import { profileOf } from '../../../policy/profiles';
import { HeaderButton } from '../../kit/button';
import { Chip } from '../../kit/chip';
import { Inline } from '../../kit/layout';
import { ListScreen } from '../../kit/list-screen';
import { Section } from '../../kit/section';
import { EmptyState } from '../../kit/states';
import { SwitchRow } from '../../kit/toggle';
import { useStack } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { PaidNotice, usePaid } from '../../shell/paid';
import { type FormatTime, useFormatTime } from '../../shell/times';
import type { Tone } from '../../theme';
import { PausedChip } from '../parts/notices';
import { RuleHeadline } from '../parts/rule-headline';
import { type Situation, useSituation } from '../parts/situation';
import { useWarnedEdit } from '../parts/warned-edit';
import { comingTime } from '../parts/words';
import { profileLook } from '../profiles/profile-look';
import { describeTimes, SCHEDULE_LOOK, scheduleTone, targetNameOf } from './schedule-look';
import { WeekChart } from './week-chart';

const CHIPS = {
  paused: <PausedChip />,
  running: <Chip label="On now" tone="green" />,
  outranked: <Chip label="Another profile is on" tone="orange" />,
  waiting: null,
  off: null,
};

const ACTION_WORDS = {
  profile: { verb: 'Activate', state: 'on' },
  silenceGroup: { verb: 'Silence', state: 'silenced' },
};

type Standing = ScheduleStatus & { schedule: Schedule; tone: Tone };

function standingOf(situation: Situation, schedule: Schedule): Standing {
  const status = scheduleStatusOf(situation, schedule);
  const isResting = status.kind === 'off' || status.kind === 'paused';
  return {
    ...status,
    schedule,
    tone: isResting ? 'gray' : scheduleTone(situation.setup, schedule.id),
  };
}

/** What runs now or, failing that, starts next. */
function headlineOf({ setup, moment }: Situation, standings: Standing[], formatTime: FormatTime) {
  const soonest = [...standings].sort((a, b) => (a.turnsAt?.at ?? 0) - (b.turnsAt?.at ?? 0));
  const say = ({ schedule, turnsAt }: Standing, turn: string) => {
    const when = turnsAt ? `${turn} ${comingTime(turnsAt, moment, formatTime)}` : 'all week';
    return `${targetNameOf(setup, schedule)} is ${ACTION_WORDS[schedule.action].state} ${when}`;
  };
  const running = soonest.find(({ kind }) => kind === 'running');
  const next = soonest.find(({ kind }) => kind === 'waiting');
  return {
    title: running ? say(running, 'until') : 'No schedule applies now',
    detail: next && `Next, ${say(next, 'from')}.`,
  };
}

function ScheduleRow({ schedule, kind, tone }: Standing) {
  const stack = useStack();
  const formatTime = useFormatTime();
  const edit = useWarnedEdit();
  const setup = useAppState((state) => state.setup);
  const { ifUnlocked } = usePaid('schedules');
  const { id, action, targetId } = schedule;
  const toggle = () => edit(saveSchedule({ ...schedule, enabled: !schedule.enabled }));
  return (
    <SwitchRow
      icon={action === 'profile' ? profileLook(profileOf(setup, targetId)).icon : VolumeX}
      tone={tone}
      title={`${ACTION_WORDS[action].verb} ${targetNameOf(setup, schedule)}`}
      subtitle={describeTimes(schedule, formatTime)}
      value={schedule.enabled}
      onChange={(turnsOn) => (turnsOn ? ifUnlocked(toggle) : toggle())}
      onPress={() => stack.navigate('ScheduleEditor', { id })}
    >
      {CHIPS[kind] && <Inline>{CHIPS[kind]}</Inline>}
    </SwitchRow>
  );
}

export function SchedulesScreen() {
  const stack = useStack();
  const formatTime = useFormatTime();
  const situation = useSituation();
  const { ifUnlocked } = usePaid('schedules');
  const standings = situation.setup.schedules.map((schedule) => standingOf(situation, schedule));
  const drawn = standings.flatMap(({ schedule, tone }) =>
    schedule.enabled ? { ...schedule, tone } : [],
  );
  const hasAny = standings.length > 0;
  const add = () => ifUnlocked(() => stack.navigate('ScheduleEditor'));
  return (
    <ListScreen
      title="Schedules"
      actions={<HeaderButton icon={Plus} label="Add schedule" onPress={add} />}
      header={
        <>
          {hasAny && (
            <RuleHeadline rules="Schedules" {...headlineOf(situation, standings, formatTime)} />
          )}
          <PaidNotice
            feature="schedules"
            title="Schedules are part of Pro"
            message={hasAny ? 'Yours are kept, and resume when you unlock it.' : undefined}
          />
          {hasAny && (
            <Section padded>
              <WeekChart schedules={drawn} />
            </Section>
          )}
        </>
      }
      sections={[
        {
          items: standings,
          footer: 'Schedules follow this iPhone’s clock, also when the app is closed.',
        },
      ]}
      keyOf={({ schedule }) => schedule.id}
      renderItem={(standing) => <ScheduleRow {...standing} />}
      empty={
        <EmptyState
          icon={SCHEDULE_LOOK.icon}
          title="No schedules"
          message="Silence Social at night, or switch to another profile for working hours."
          action={{ label: 'Create a schedule', onPress: add }}
        />
      }
    />
  );
}
