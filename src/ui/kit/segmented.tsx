import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  /** What is being chosen, for VoiceOver. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && styles.checked]}>
              <Text variant="footnote" style={styles.label} centered maxFontSizeMultiplier={1.6}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The targets are taller than the track that they appear in.
  group: { flexDirection: 'row', marginVertical: -SPACE.xs, paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.tile + 2,
    backgroundColor: colors.fill,
  },
  label: { fontWeight: '500' },
  target: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch', paddingVertical: SPACE.xs + 2 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xs, borderRadius: RADIUS.tile },
  checked: { backgroundColor: colors.raised, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.14)' },
}));
