import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, type Tone, themedStyles, useTheme } from '../theme';
import { useIsLargeText } from './large-text';
import { Text } from './text';
import { Touchable } from './touchable';

/** Lays `StatTile`s out two abreast. */
export function StatTiles({ children }: { children: ReactNode }) {
  return <View style={useStyles().tiles}>{children}</View>;
}

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?(): void;
}

export function StatTile({
  label,
  value,
  detail,
  icon: Icon,
  tone = 'gray',
  onPress,
}: StatTileProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const style = [styles.tile, useIsLargeText() && styles.wide];
  const content = (
    <>
      <View style={styles.heading}>
        {Icon && <Icon size={16} strokeWidth={2.5} color={tones[tone].text} />}
        <Text variant="footnote" color={tone} bold style={styles.label}>
          {label}
        </Text>
        {onPress && <ChevronRight size={16} strokeWidth={2.5} color={colors.faint} />}
      </View>
      <Text variant="title" numberOfLines={2}>
        {value}
      </Text>
      {detail ? (
        <Text variant="footnote" color="secondary">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      style={style}
    >
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    padding: 14,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '100%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: SPACE.sm },
  label: { flex: 1 },
}));
