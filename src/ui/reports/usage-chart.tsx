import { useState } from 'react';
import type { UsageReport } from '../../app/monitor/usage-report';
import type { UsageKey } from '../../history/queries/usage';
import { countOf, formatBytes, sum } from '../../model/quantities';
import type { LocalDay } from '../../model/time';
import { StackedBars } from '../charts/stacked-bars';
import { Row } from '../kit/row';
import { Padded, Section } from '../kit/section';
import { Text } from '../kit/text';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { facts, formatDay, formatSpan } from '../traffic/words';
import { BREAKDOWNS } from './breakdowns';

interface UsageChartProps {
  by: UsageKey;
  report: UsageReport;
  onOpenWeek(day: LocalDay): void;
}

/** Tapping a week's bar opens that week, and tapping a day's bar singles the day out. */
export function UsageChart({ by, report, onOpenWeek }: UsageChartProps) {
  const { scope, columns } = report;
  const { series, count } = report.breakdowns[by];
  const { title, noun, nameOf } = BREAKDOWNS[by];
  const stack = useStack();
  const setup = useAppState((state) => state.setup);
  const [chosenDay, chooseDay] = useState<LocalDay | null>(null);

  const isWeekly = columns.some(({ fromDay, toDay }) => fromDay !== toDay);
  const chosen = isWeekly ? undefined : columns.find(({ fromDay }) => fromDay === chosenDay);
  const selected = chosen ? columns.indexOf(chosen) : null;
  const shown = series.flatMap(({ values }) =>
    selected === null ? values : (values[selected] ?? 0),
  );

  function select(position: number) {
    const day = columns[position]?.fromDay;
    if (day === undefined) return;
    if (isWeekly) onOpenWeek(day);
    else chooseDay(day === chosenDay ? null : day);
  }

  return (
    <Section title={title}>
      <Padded>
        <Text variant="subhead" bold>
          {facts(chosen ? formatSpan(chosen) : 'Total', formatBytes(sum(shown)))}
        </Text>
        <StackedBars
          label={title}
          format={formatBytes}
          columns={columns.map((column) => ({
            label: formatDay(column.fromDay, isWeekly ? 'd MMM' : 'EEE'),
            name: formatSpan(column),
          }))}
          series={series.map(({ id, values }) =>
            id === null
              ? { label: 'All others', tone: 'gray', values }
              : { label: nameOf(setup, id), values },
          )}
          selected={selected}
          onSelect={select}
        />
      </Padded>
      {series.some(({ id }) => id === null) && (
        <Row
          title={`All ${countOf(count, noun)}`}
          onPress={() => stack.navigate('UsageTotals', { by, scope })}
        />
      )}
    </Section>
  );
}
