import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { PAID_FEATURES, type PaidFeature } from '../../policy/tiers';
import { Section } from '../kit/section';
import { Text } from '../kit/text';
import { SPACE, themedStyles, useTheme } from '../theme';

/** The two narrow columns cannot follow the largest text sizes. */
const MAX_CELL_SCALE = 1.3;

interface TierTableProps {
  highlighted?: PaidFeature;
  /** Marks the features that do nothing without the filter. */
  marksFilter: boolean;
}

function Cell({ text, isPro }: { text: string; isPro?: boolean }) {
  return (
    <Text
      variant="subhead"
      color={isPro ? 'indigo' : 'secondary'}
      bold={isPro}
      centered
      maxFontSizeMultiplier={MAX_CELL_SCALE}
      style={useStyles().cell}
    >
      {text}
    </Text>
  );
}

export function TierTable({ highlighted, marksFilter }: TierTableProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Section footer="Everything else is always free.">
      <View aria-hidden style={[styles.row, styles.head]}>
        <View style={styles.name} />
        <Cell text="Free" />
        <Cell text="Pro" isPro />
      </View>
      {Object.entries(PAID_FEATURES).map(([feature, { name, free, pro, needsFilter }]) => {
        const mark = marksFilter && needsFilter ? 'Needs the filter' : '';
        return (
          <View
            key={feature}
            accessible
            role="group"
            aria-label={`${name}. Free: ${free ?? 'none'}. Pro: ${pro}. ${mark}`}
            style={[styles.row, feature === highlighted && styles.highlighted]}
          >
            <View style={styles.name}>
              <Text variant="subhead">{name}</Text>
              {mark ? (
                <Text variant="caption" color="orange">
                  {mark}
                </Text>
              ) : null}
            </View>
            <Cell text={free ?? '—'} />
            {free ? (
              <Cell text={pro} isPro />
            ) : (
              <View style={styles.cell}>
                <Check size={19} strokeWidth={2.75} color={tones.indigo.text} />
              </View>
            )}
          </View>
        );
      })}
    </Section>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  head: { paddingVertical: SPACE.sm },
  highlighted: { backgroundColor: tones.indigo.soft },
  name: { flex: 1 },
  cell: { width: '25%', alignItems: 'center' },
}));
