import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../model/category';
import { CATEGORY_TONES, deepShade, RADIUS, SPACE, type Tone, useTheme } from '../theme';
import { CATEGORY_NAMES } from './categories';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A small label: "Needed", "Paused". */
export function Chip({ label, tone = 'gray', icon: Icon }: ChipProps) {
  const { soft, text } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: soft }]}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={text} />}
      <Text variant="caption" color={tone} bold numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function CategoryChip({ category }: { category: Category }) {
  return <Chip label={CATEGORY_NAMES[category]} tone={CATEGORY_TONES[category]} />;
}

interface ChoiceChipProps {
  label: string;
  /** What VoiceOver says where the label is short for something: "Monday". */
  spokenLabel?: string;
  checked: boolean;
  onPress(): void;
}

/** A chip that is turned on and off: a filter, or a day of the week. */
export function ChoiceChip({ label, spokenLabel, checked, onPress }: ChoiceChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.choice, { backgroundColor: checked ? deepShade('blue') : colors.fill }]}>
        <Text variant="subhead" color={checked ? 'onSolid' : 'text'} centered numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  target: { maxWidth: '100%' },
  choice: {
    minWidth: 36,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
