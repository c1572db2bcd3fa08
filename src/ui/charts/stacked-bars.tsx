import { StyleSheet } from 'react-native';
import { formatCount, sum } from '../../model/quantities';
import { describeParts, Legend } from '../kit/bars';
import { Column } from '../kit/layout';
import { type Tone, useTheme } from '../theme';
import { Chart } from './chart';

/** For series that have no colour of their own, in an order that keeps neighbours apart. */
const SERIES_TONES: Tone[] = ['blue', 'teal', 'orange', 'purple', 'green', 'pink', 'yellow'];
const ROUND_STEPS = [1, 1.2, 1.6, 2, 3, 4, 6, 8, 10];

export interface Series {
  label: string;
  /** One for each column. */
  values: readonly number[];
  tone?: Tone;
}

interface StackedBarsProps {
  /** What the chart shows: "Data by app". */
  label: string;
  /** `label` stands below the bar ("M"), and `name` is spoken ("Monday 4 January"). */
  columns: readonly { label: string; name: string }[];
  series: readonly Series[];
  format?(value: number): string;
  /** The position of a column to single out. The legend then gives its amounts. */
  selected?: number | null;
  onSelect?(column: number): void;
}

function roundUp(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 10)));
  return (ROUND_STEPS.find((step) => step * magnitude >= value) ?? 10) * magnitude;
}

export function StackedBars({
  label,
  columns,
  series,
  format = formatCount,
  selected = null,
  onSelect,
}: StackedBarsProps) {
  const { colors, tones } = useTheme();
  const stacks = series.map((one, at) => ({
    ...one,
    tone: one.tone ?? SERIES_TONES[at] ?? 'gray',
  }));
  const totals = columns.map(({ name }, at) => ({
    label: name,
    value: sum(series.map(({ values }) => values[at] ?? 0)),
  }));
  const tallest = Math.max(0, ...totals.map(({ value }) => value));
  const top = roundUp(tallest);
  return (
    <Column>
      <Chart
        description={`${label}. ${describeParts(totals, format)}`}
        style={styles.bars}
        onTap={onSelect && ((target) => onSelect(Number(target)))}
        drawing={{
          kind: 'bars',
          columns: columns.map((column) => column.label),
          stacks: stacks.map(({ values, tone }) => ({ values, color: tones[tone].solid })),
          top,
          ticks: tallest > 0 ? ['0', format(top / 2), format(top)] : ['0', '', ''],
          selected,
          colors: { label: colors.secondary, line: colors.separator },
        }}
      />
      <Legend
        format={format}
        parts={stacks.map(({ values, ...part }) => ({
          ...part,
          value: selected === null ? sum(values) : (values[selected] ?? 0),
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ bars: { height: 180 } });
