import { type DimensionValue, View } from 'react-native';
import { MINUTES_PER_DAY } from '../../../model/time';
import { DAYS_FROM_MONDAY, stretchesOn, type Times } from '../../../policy/week';
import { Text } from '../../kit/text';
import { useAppState } from '../../shell/app-context';
import { useFormatTime } from '../../shell/times';
import { SPACE, type Tone, themedStyles, useTheme } from '../../theme';
import { describeTimes, shortDayName } from './schedule-look';

const MARKED_HOURS = [0, 6, 12, 18];
const DAY_LABEL_WIDTH = 40;
const TRACK_HEIGHT = 16;

type Drawn = Times & { tone: Tone };

const shareOfDay = (minutes: number): DimensionValue => `${(minutes / MINUTES_PER_DAY) * 100}%`;

function DayTrack({ day, schedules }: { day: number; schedules: readonly Drawn[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const now = useAppState(({ moment }) => moment.minuteOfWeek) - day * MINUTES_PER_DAY;
  const isToday = now >= 0 && now < MINUTES_PER_DAY;
  return (
    <View style={styles.day}>
      <Text
        variant="caption"
        color={isToday ? 'text' : 'secondary'}
        bold={isToday}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {shortDayName(day)}
      </Text>
      <View style={styles.track}>
        {MARKED_HOURS.slice(1).map((hour) => (
          <View key={hour} style={[styles.hourLine, { left: shareOfDay(hour * 60) }]} />
        ))}
        {stretchesOn(day, schedules).map(({ schedule, from, to, lane, lanes }) => (
          <View
            key={`${lane} ${from}`}
            style={[
              styles.stretch,
              { left: shareOfDay(from), width: shareOfDay(to - from) },
              { top: (lane * TRACK_HEIGHT) / lanes, height: TRACK_HEIGHT / lanes },
              { backgroundColor: tones[schedule.tone].solid },
            ]}
          />
        ))}
        {isToday && <View style={[styles.now, { left: shareOfDay(now) }]} />}
      </View>
    </View>
  );
}

/** The week, a day a line, with a mark at the present moment. */
export function WeekChart({ schedules }: { schedules: readonly Drawn[] }) {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const inWords =
    schedules.map((times) => describeTimes(times, formatTime)).join('; ') || 'nothing scheduled';
  return (
    <View accessible role="img" aria-label={`The week: ${inWords}`} style={styles.week}>
      {DAYS_FROM_MONDAY.map((day) => (
        <DayTrack key={day} day={day} schedules={schedules} />
      ))}
      <View style={styles.hours}>
        {MARKED_HOURS.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.hour}
          >
            {formatTime(`${hour}:00`.padStart(5, '0')).replace(/:00(?=\s)/, '')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { gap: 6 },
  day: { flexDirection: 'row', alignItems: 'center' },
  label: { width: DAY_LABEL_WIDTH },
  track: { flex: 1, height: TRACK_HEIGHT, borderRadius: SPACE.xs, backgroundColor: colors.fill },
  hourLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.card },
  stretch: { position: 'absolute', minWidth: 2, borderRadius: SPACE.xs },
  now: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  hours: { flexDirection: 'row', marginLeft: DAY_LABEL_WIDTH },
  hour: { flex: 1 },
}));
