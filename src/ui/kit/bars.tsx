import { type DimensionValue, View } from 'react-native';
import { formatCount } from '../../model/quantities';
import { RADIUS, SPACE, type Tone, themedStyles, useTheme } from '../theme';
import { Text } from './text';

/** One share of a whole. Labels are distinct. */
export interface Part {
  label: string;
  value: number;
  tone: Tone;
}

const percentOf = (fraction: number) => Math.min(100, Math.max(0, Math.round(fraction * 100) || 0));
const widthOf = (fraction: number): DimensionValue => `${percentOf(fraction)}%`;

/** Progress or usage. `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
  tone = 'blue',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentOf(fraction)}
      style={[styles.bar, styles.track]}
    >
      {fraction > 0 && <View style={[styles.bar, { backgroundColor, width: widthOf(fraction) }]} />}
    </View>
  );
}

interface PartsProps {
  parts: readonly Part[];
  format?(value: number): string;
}

export const describeParts = (parts: readonly Omit<Part, 'tone'>[], format = formatCount): string =>
  parts.map(({ label, value }) => `${label} ${format(value)}`).join(', ');

/** A bar divided into parts. In a ranking, `fraction` is its length beside the longest. */
export function SplitBar({ parts, format, fraction = 1 }: PartsProps & { fraction?: number }) {
  const styles = useStyles();
  const { tones } = useTheme();
  if (parts.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={describeParts(parts, format)}
      style={[styles.bar, { width: widthOf(fraction) }]}
    >
      {parts.map(({ label, value, tone }) => (
        <View key={label} style={{ flexGrow: value, backgroundColor: tones[tone].solid }} />
      ))}
    </View>
  );
}

export function Dot({ tone }: { tone: Tone }) {
  return <View style={[useStyles().dot, { backgroundColor: useTheme().tones[tone].solid }]} />;
}

/** Names the colours of a bar or chart, with each part's amount. */
export function Legend({
  parts,
  format = formatCount,
  stacked,
}: PartsProps & { stacked?: boolean }) {
  const styles = useStyles();
  return (
    <View style={stacked ? styles.stackedLegend : styles.legend}>
      {parts.map(({ label, value, tone }) => (
        <View key={`${tone} ${label}`} accessible style={styles.entry}>
          <Dot tone={tone} />
          <Text variant="footnote" numberOfLines={1} style={styles.name}>
            {label}
          </Text>
          <Text variant="footnote" color="secondary" style={styles.amount}>
            {format(value)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: 1,
    height: 6,
    minWidth: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  track: { backgroundColor: colors.fill },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: 6 },
  stackedLegend: { gap: 5 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { flexShrink: 0 },
}));
