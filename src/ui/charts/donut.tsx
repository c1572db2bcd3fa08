import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../model/quantities';
import { describeParts, Legend, type Part } from '../kit/bars';
import { Text } from '../kit/text';
import { SPACE, useTheme } from '../theme';
import { Chart } from './chart';

const DIAMETER = 132;
const LONGEST_LARGE_TOTAL = 6;

interface DonutProps {
  /** What is counted, shown below the total: "contacts". */
  unit: string;
  parts: readonly Part[];
  format?(value: number): string;
}

/** A ring with the total inside it and a legend beside it. */
export function Donut({ unit, parts, format = formatCount }: DonutProps) {
  const { colors, tones } = useTheme();
  const total = format(parts.reduce((sum, { value }) => sum + value, 0));
  return (
    <View style={styles.donut}>
      <View>
        <Chart
          description={`${total} ${unit}. ${describeParts(parts, format)}`}
          style={styles.ring}
          drawing={{
            kind: 'donut',
            slices: parts.map(({ label, value, tone }) => ({
              id: label,
              value,
              color: tones[tone].solid,
            })),
            emptyColor: colors.fill,
          }}
        />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.hole]}>
          <Text
            variant={total.length > LONGEST_LARGE_TOTAL ? 'headline' : 'title'}
            allowFontScaling={false}
          >
            {total}
          </Text>
          <Text variant="caption" color="secondary" allowFontScaling={false}>
            {unit}
          </Text>
        </View>
      </View>
      <View style={styles.legend}>
        <Legend stacked parts={parts} format={format} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
  },
  ring: { width: DIAMETER, height: DIAMETER },
  hole: { alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, maxWidth: '100%' },
});
