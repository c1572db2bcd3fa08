import type { ReactNode } from 'react';
import { View } from 'react-native';
import { blockedByDay } from '../../app/daily-totals';
import { countWouldBeBlocked } from '../../app/monitor/would-block';
import type { Scope } from '../../history/scope';
import { formatCount } from '../../model/quantities';
import { DAYS_PER_WEEK, firstOfLastDays } from '../../model/time';
import { describeParts } from '../kit/bars';
import { Text } from '../kit/text';
import { useAnswer } from '../shell/answers';
import { useAppState } from '../shell/app-context';
import { SPACE, themedStyles } from '../theme';
import { formatDay } from '../traffic/words';

const BAR = { width: 10, lowest: 3, tallest: 40 };

function Figure({
  label,
  count,
  children,
}: {
  label: string;
  count?: number;
  children?: ReactNode;
}) {
  const styles = useStyles();
  const value = count === undefined ? '–' : formatCount(count);
  return (
    <View style={styles.figure}>
      <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.words}>
        <Text variant="subhead" color="secondary" bold>
          {label}
        </Text>
        <Text variant="largeTitle">{value}</Text>
      </View>
      {children}
    </View>
  );
}

/** A bar for each day, ending with today. */
function Trend({ counts }: { counts: number[] }) {
  const styles = useStyles();
  const today = useAppState(({ moment }) => moment.day);
  const most = Math.max(1, ...counts);
  const days = counts.map((value, position) => {
    const day = firstOfLastDays(today, counts.length) + position;
    return { day, label: formatDay(day, 'EEEE'), value };
  });
  return (
    <View
      accessible
      role="img"
      aria-label={`Blocked by day. ${describeParts(days)}`}
      style={styles.trend}
    >
      {days.map(({ day, label, value }) => (
        <View key={day} style={styles.day}>
          <View
            style={[
              styles.bar,
              day === today && styles.today,
              { height: Math.max(BAR.lowest, (BAR.tallest * value) / most) },
            ]}
          />
          <Text variant="caption" color="secondary" allowFontScaling={false}>
            {label.charAt(0)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BlockedToday() {
  const counts = useAppState((state) => blockedByDay(state, DAYS_PER_WEEK));
  return (
    <Figure label="Blocked today" count={counts.at(-1)}>
      {counts.length > 1 && <Trend counts={counts} />}
    </Figure>
  );
}

export function WouldBeBlocked({ scope }: { scope: Scope }) {
  const { data } = useAnswer(['would be blocked', scope], (_, app) =>
    countWouldBeBlocked(app, scope),
  );
  return <Figure label="Contacts that would be blocked" count={data} />;
}

const useStyles = themedStyles(({ colors, tones }) => ({
  figure: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.md, padding: SPACE.lg },
  words: { flex: 1 },
  trend: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { alignItems: 'center', gap: 2, width: BAR.width + SPACE.sm },
  bar: { width: BAR.width, borderRadius: BAR.lowest, backgroundColor: colors.faint },
  today: { backgroundColor: tones.blue.solid },
}));
