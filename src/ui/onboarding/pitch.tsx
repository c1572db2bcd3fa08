import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../kit/text';
import { SPACE, type Tone, useTheme } from '../theme';

export interface Point {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

/** A large symbol and title, then a few points: the layout of iOS's own welcome screens. */
export function Pitch({
  points,
  children,
  ...lead
}: Point & { points: Point[]; children?: ReactNode }) {
  const { tones, colors } = useTheme();
  return (
    <View style={styles.pitch}>
      <View style={styles.lead}>
        <View style={[styles.symbol, { backgroundColor: tones[lead.tone].solid }]}>
          <lead.icon size={44} color={colors.onSolid} />
        </View>
        <Text role="heading" variant="largeTitle" centered>
          {lead.title}
        </Text>
        <Text color="secondary" centered>
          {lead.text}
        </Text>
      </View>
      {children}
      {points.map(({ icon: Icon, tone, title, text }) => (
        <View key={title} accessible style={styles.point}>
          <Icon size={30} color={tones[tone].solid} />
          <View style={styles.words}>
            <Text variant="headline">{title}</Text>
            <Text variant="subhead" color="secondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACE.xl },
  lead: { alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.sm },
  symbol: { padding: 18, borderRadius: 20, borderCurve: 'continuous' },
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingHorizontal: SPACE.sm },
  words: { flex: 1, gap: 2 },
});
