import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';

interface LayoutProps {
  gap?: keyof typeof SPACE;
  centered?: boolean;
  children: ReactNode;
}

/** Children one below the other. */
export function Column({ gap = 'md', centered, children }: LayoutProps) {
  return <View style={[centered && styles.centeredColumn, { gap: SPACE[gap] }]}>{children}</View>;
}

/** Children side by side, wrapping when they do not fit. */
export function Inline({ gap = 'sm', centered, children }: LayoutProps) {
  return (
    <View style={[styles.inline, centered && styles.centeredInline, { gap: SPACE[gap] }]}>
      {children}
    </View>
  );
}

/** Children spread evenly over the whole width: the seven days of a week. */
export function Spread({ children }: { children: ReactNode }) {
  return <View style={[styles.inline, styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  centeredColumn: { alignItems: 'center' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  centeredInline: { justifyContent: 'center' },
});
