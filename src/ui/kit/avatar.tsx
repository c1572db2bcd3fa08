import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Grade } from '../../model/grade';
import { GRADE_TONES, type Tone, useTheme } from '../theme';
import { Text, type TextColor } from './text';

const MONOGRAM_TONES: Tone[] = ['blue', 'green', 'indigo', 'orange', 'pink', 'purple', 'teal'];
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

interface TileProps extends ViewProps {
  size: number;
  color: string;
  round?: boolean;
}

function Tile({ size, color, round, ...rest }: TileProps) {
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.25) };
  return <View style={[styles.tile, shape, { backgroundColor: color }]} {...rest} />;
}

function Letter({ size, color, children }: { size: number; color: TextColor; children: string }) {
  return (
    <Text
      color={color}
      centered
      allowFontScaling={false}
      style={[styles.letter, { fontSize: size / 2, lineHeight: size * 0.7 }]}
    >
      {children}
    </Text>
  );
}

export function IconTile({
  icon: Icon,
  tone = 'blue',
  size = 30,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}) {
  const { colors, tones } = useTheme();
  return (
    <Tile aria-hidden size={size} color={tones[tone].solid}>
      <Icon size={size * 0.6} strokeWidth={2.2} color={colors.onSolid} />
    </Tile>
  );
}

function toneOfName(name: string): Tone {
  let sum = 0;
  for (let at = 0; at < name.length; at += 1) sum += name.charCodeAt(at);
  return MONOGRAM_TONES[sum % MONOGRAM_TONES.length] ?? 'gray';
}

/** A monogram: iOS shows no app another's icon. Apps are rounded squares, companies are `round`. */
export function Avatar({
  name,
  round,
  size = 36,
}: {
  name: string;
  round?: boolean;
  size?: number;
}) {
  const tone = toneOfName(name);
  return (
    <Tile aria-hidden size={size} round={round} color={useTheme().tones[tone].soft}>
      <Letter size={size} color={tone}>
        {LETTER_OR_DIGIT.exec(name)?.[0].toUpperCase() ?? '?'}
      </Letter>
    </Tile>
  );
}

/** A country's two letters, in the colour that it has on the map. */
export function CodeTile({ code, size }: { code: string; size: number }) {
  return (
    <Tile aria-hidden size={size} color={useTheme().tones.blue.soft}>
      <Letter size={size * 0.75} color="blue">
        {code}
      </Letter>
    </Tile>
  );
}

export function GradeBadge({ grade, size = 28 }: { grade: Grade | null; size?: number }) {
  const { colors, tones } = useTheme();
  const tone = grade ? GRADE_TONES[grade] : 'gray';
  return (
    <Tile
      accessible
      role="img"
      aria-label={grade ? `Grade ${grade}` : 'No grade'}
      round
      size={size}
      color={grade ? tones[tone].solid : colors.separator}
    >
      <Tile round size={size - 2 * Math.round(size / 11)} color={colors.card}>
        <Letter size={size} color={tone}>
          {grade ?? '–'}
        </Letter>
      </Tile>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  letter: { fontWeight: '700' },
});
