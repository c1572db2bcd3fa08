import { lazy, Suspense } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { CanvasProps } from './chart-canvas';

// The page is most of a megabyte, which start-up should not wait for.
const ChartCanvas = lazy(async () => ({ default: (await import('./chart-canvas')).ChartCanvas }));

interface ChartProps extends CanvasProps {
  /** Everything that the picture says, in words. */
  description: string;
  style: StyleProp<ViewStyle>;
}

export function Chart({ description, style, ...canvas }: ChartProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[style, !canvas.onTap && styles.untouchable]}
    >
      <Suspense>
        <ChartCanvas {...canvas} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
