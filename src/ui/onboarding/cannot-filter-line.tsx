import { useRoute } from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { View } from 'react-native';
import { Text } from '../kit/text';
import { Touchable } from '../kit/touchable';
import { useStack } from '../navigation/routes';
import { RADIUS, SPACE, themedStyles, useTheme } from '../theme';

/** For the banner. On such a phone it stays on every screen for good, so it is small and quiet. */
export function CannotFilterLine() {
  const stack = useStack();
  const styles = useStyles();
  const { colors } = useTheme();
  if (useRoute().name === 'CannotFilter') return null;
  return (
    <Touchable style={styles.line} onPress={() => stack.navigate('CannotFilter')}>
      <ShieldOff size={20} color={colors.secondary} />
      <View style={styles.words}>
        <Text variant="footnote" bold>
          Filtering off
        </Text>
        <Text variant="caption" color="secondary">
          This phone cannot filter.
        </Text>
      </View>
      <Text variant="footnote" color="blue" bold maxFontSizeMultiplier={1.3}>
        See what works
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
