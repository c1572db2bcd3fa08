import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../kit/button';
import { Text } from '../kit/text';
import { Touchable } from '../kit/touchable';
import { RADIUS, SPACE, useTheme } from '../theme';

interface MenuPillProps extends Action {
  /** What is being chosen, for VoiceOver. */
  subject: string;
  icon?: LucideIcon;
  /** The choice is not the usual one. */
  tinted: boolean;
}

/** A capsule that shows a choice, and opens a sheet to change it. */
export function MenuPill({ subject, label, icon: Icon, tinted, onPress }: MenuPillProps) {
  const { colors, tones } = useTheme();
  const color = tinted ? tones.blue.text : colors.text;
  return (
    <Touchable aria-label={`${subject}: ${label}`} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: tinted ? tones.blue.soft : colors.fill }]}>
        {Icon && <Icon size={16} color={color} />}
        <Text variant="subhead" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
        <ChevronDown size={14} strokeWidth={2.5} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
