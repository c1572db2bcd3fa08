import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { keptDaysOf } from '../../app/monitor/ranges';
import { type DaySpan, daysOf, overlapOf, weekOf, weeksOf } from '../../app/monitor/usage-report';
import { LIVE, type Scope } from '../../history/scope';
import { DAYS_PER_WEEK, firstOfLastDays, type LocalDay } from '../../model/time';
import { IconButton } from '../kit/button';
import { Column } from '../kit/layout';
import { Text } from '../kit/text';
import { useAppState, useScope } from '../shell/app-context';
import { usePaid } from '../shell/paid';
import { SPACE } from '../theme';
import { RangePicker } from '../traffic/range';
import { formatSpan } from '../traffic/words';

/** Stands among the lengths in days for one calendar week at a time. */
const BY_WEEK = { value: 0, label: 'Week' };
const USUAL_LENGTHS = [30];

export interface ReportRange {
  /** Always live traffic, since an imported report has neither bytes nor days. */
  scope: Scope;
  columns: DaySpan[];
  length: number;
  /** The calendar week on show, if it is one. */
  week: DaySpan | null;
  chooseLength(length: number): void;
  showWeekOf(day: LocalDay): void;
}

export function useReportRange(): ReportRange {
  const kept = useScope();
  const [chosenLength, chooseLength] = useState(BY_WEEK.value);
  const [chosenDay, chooseDay] = useState(Number.POSITIVE_INFINITY);
  const length = Math.min(chosenLength, useAppState(keptDaysOf));
  const keptDay = Math.max(kept.fromDay, Math.min(chosenDay, kept.toDay));
  const week = length === BY_WEEK.value ? weekOf(keptDay) : null;
  const span = week ?? { fromDay: firstOfLastDays(kept.toDay, length), toDay: kept.toDay };
  return {
    scope: { source: LIVE, ...overlapOf(span, kept) },
    columns: length > DAYS_PER_WEEK ? weeksOf(span) : daysOf(span),
    length,
    week,
    chooseLength,
    showWeekOf(day) {
      chooseLength(BY_WEEK.value);
      chooseDay(day);
    },
  };
}

function WeekPager({ week, onChange }: { week: DaySpan; onChange(day: LocalDay): void }) {
  const kept = useScope();
  const { offerUpgrade } = usePaid('history');
  const proKeepsMore = useAppState(
    (state) => keptDaysOf(state) < state.setup.settings.retentionDays,
  );
  const isOldest = week.fromDay <= kept.fromDay;
  return (
    <View style={styles.pager}>
      <IconButton
        label="Previous week"
        icon={ChevronLeft}
        disabled={isOldest && !proKeepsMore}
        onPress={() => (isOldest ? offerUpgrade() : onChange(week.fromDay - 1))}
      />
      <Text variant="subhead" bold centered style={styles.dates}>
        {formatSpan(week)}
      </Text>
      <IconButton
        label="Next week"
        icon={ChevronRight}
        disabled={week.toDay >= kept.toDay}
        onPress={() => onChange(week.toDay + 1)}
      />
    </View>
  );
}

export function ReportRangePicker({ length, week, chooseLength, showWeekOf }: ReportRange) {
  return (
    <Column gap="sm">
      <RangePicker days={length} onChange={chooseLength} usual={USUAL_LENGTHS} first={BY_WEEK} />
      {week && <WeekPager week={week} onChange={showWeekOf} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACE.md },
  dates: { flex: 1 },
});
