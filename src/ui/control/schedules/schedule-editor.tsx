import type { Schedule, Setup } from '../../../model/setup';
import { scheduleDraftOf, scheduleDraftSchema } from '../../../policy/drafts/schedule';
import { removeSchedule, saveSchedule } from '../../../policy/edits/schedules';
import { groupsBlockedBy } from '../../../policy/groups';
import { appIdsWith, profileOf } from '../../../policy/profiles';
import { DAYS_FROM_MONDAY, type Times } from '../../../policy/week';
import { IconTile } from '../../kit/avatar';
import { ChoiceChip } from '../../kit/chip';
import { FieldError } from '../../kit/field';
import { useIsLargeText } from '../../kit/large-text';
import { Spread } from '../../kit/layout';
import { PickerRow } from '../../kit/picker';
import { Padded, Section } from '../../kit/section';
import { Segmented } from '../../kit/segmented';
import { TimeRow } from '../../kit/time-row';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { type FormatTime, useFormatTime } from '../../shell/times';
import { describeGroup, groupLook } from '../groups/group-look';
import { toggled, useDraft } from '../parts/draft';
import { EditorScreen } from '../parts/editor-screen';
import { AllowlistNotice } from '../parts/notices';
import { ProfilePickerRow } from '../profiles/profile-picker-row';
import { dayName, scheduleTone, shortDayName } from './schedule-look';
import { WeekChart } from './week-chart';

const ACTIONS = [
  { value: 'silenceGroup', label: 'Silence a group' },
  { value: 'profile', label: 'Activate a profile' },
] as const;

const ACTION_NOTES = {
  silenceGroup: 'The group is silenced whichever profile is on.',
  profile: 'A profile that you chose yourself, or that the network has, comes first.',
};

function noteOn({ start, end }: Times, formatTime: FormatTime): string | undefined {
  if (start === end) return 'Equal times mean 24 hours.';
  return end < start
    ? `Runs past midnight, and ends at ${formatTime(end)} the next day.`
    : undefined;
}

function blockedBy(setup: Setup, { action, targetId }: Schedule) {
  if (action === 'silenceGroup')
    return { groups: setup.groups.filter(({ id }) => id === targetId) };
  const profile = profileOf(setup, targetId);
  return (
    profile && {
      groups: groupsBlockedBy(setup, profile),
      stopsApps: profile.lockdown || appIdsWith(profile, 'deny').length > 0,
    }
  );
}

export function ScheduleEditor({ route }: ScreenProps<'ScheduleEditor'>) {
  const setup = useAppState((state) => state.setup);
  const formatTime = useFormatTime();
  const daysWrap = useIsLargeText();
  const saved = setup.schedules.find(({ id }) => id === route.params?.id);
  const { form, values, errors, set } = useDraft(
    () => scheduleDraftOf(saved),
    () => scheduleDraftSchema,
  );
  const target = {
    value: values.targetId,
    onChange: (id: string | null) => set({ targetId: id ?? '' }),
  };
  const groups = setup.groups.map((group) => ({
    value: group.id,
    label: group.name,
    detail: describeGroup(group),
    leading: <IconTile {...groupLook(group)} />,
  }));
  function chooseAction(action: Schedule['action']) {
    if (action !== values.action) set({ action, targetId: '' });
  }
  return (
    <EditorScreen
      title={route.params ? 'Schedule' : 'New Schedule'}
      form={form}
      editOf={saveSchedule}
      paidFeature="schedules"
      removal={saved && { kind: 'schedule', name: 'Schedule', edit: removeSchedule(saved.id) }}
    >
      <Segmented label="Action" options={ACTIONS} value={values.action} onChange={chooseAction} />
      <Section footer={ACTION_NOTES[values.action]}>
        {values.action === 'profile' ? (
          <ProfilePickerRow title="Profile" {...target} />
        ) : (
          <PickerRow
            title="Group"
            options={groups}
            emptyMessage="Create one under Groups first."
            {...target}
          />
        )}
        <FieldError message={errors.targetId?.message} />
      </Section>
      <Section footer={noteOn(values, formatTime)}>
        <TimeRow label="Start" value={values.start} onChange={(time) => set({ start: time })} />
        <TimeRow label="End" value={values.end} onChange={(time) => set({ end: time })} />
      </Section>
      <Section title="Starts on">
        <Padded>
          <Spread>
            {DAYS_FROM_MONDAY.map((day) => (
              <ChoiceChip
                key={day}
                label={daysWrap ? shortDayName(day) : dayName(day).charAt(0)}
                spokenLabel={dayName(day)}
                checked={values.days.includes(day)}
                onPress={() => set({ days: toggled(values.days, day) })}
              />
            ))}
          </Spread>
          <WeekChart schedules={[{ ...values, tone: scheduleTone(setup, values.id) }]} />
        </Padded>
        <FieldError message={errors.days?.message} />
      </Section>
      <AllowlistNotice {...blockedBy(setup, values)} />
    </EditorScreen>
  );
}
