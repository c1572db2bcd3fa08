import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { deepShade, RADIUS, SPACE, type Tone, useTheme } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

/** Something that the user can do, as notices, sections and empty states offer it. */
export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'tinted' | 'plain';
  icon?: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  destructive,
  disabled,
  busy,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const tone = destructive ? 'red' : 'blue';
  const color = variant === 'filled' ? colors.onSolid : tones[tone].text;
  const grounds = { filled: deepShade(tone), tinted: tones[tone].soft, plain: 'transparent' };
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: grounds[variant] }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text variant="headline" centered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SmallButtonProps extends Action {
  /** What VoiceOver says where the label alone is unclear: "Allow ads.example.com". */
  spokenLabel?: string;
  tone?: Tone;
  disabled?: boolean;
}

/** A capsule for the end of a row: "Activate", "Allow". */
export function SmallButton({
  label,
  spokenLabel,
  onPress,
  tone = 'blue',
  disabled,
}: SmallButtonProps) {
  const backgroundColor = useTheme().tones[tone].soft;
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} disabled={disabled}>
      <Text
        variant="subhead"
        color={tone}
        bold
        maxFontSizeMultiplier={1.3}
        style={[styles.capsule, { backgroundColor }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon: Icon,
  tone = 'blue',
  size = 22,
  disabled,
}: IconButtonProps) {
  const color = useTheme().tones[tone].text;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled}>
      <Icon size={size} color={color} />
    </Touchable>
  );
}

interface HeaderButtonProps extends Action {
  /** Shown instead of the label. */
  icon?: LucideIcon;
  /** For the action that completes a form. */
  bold?: boolean;
  disabled?: boolean;
}

export function HeaderButton({ icon, bold, ...button }: HeaderButtonProps) {
  if (icon) return <IconButton icon={icon} size={24} {...button} />;
  return (
    <Touchable onPress={() => button.onPress()} disabled={button.disabled} style={styles.inHeader}>
      <Text color="blue" bold={bold} maxFontSizeMultiplier={1.3}>
        {button.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  capsule: {
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  inHeader: { paddingHorizontal: SPACE.sm },
});
