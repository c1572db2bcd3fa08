import { Pressable, View } from 'react-native';
import { IconTile } from '../../kit/avatar';
import { useIsLargeText } from '../../kit/large-text';
import { Text } from '../../kit/text';
import { deepShade, RADIUS, SPACE, themedStyles } from '../../theme';
import { type ShownProfile, useProfiles } from './use-profiles';

const MOST_TILES = 4;

function Tile({ name, look, isActive, isPaused, activate }: ShownProfile) {
  const styles = useStyles();
  const isLarge = useIsLargeText();
  const offer = isPaused ? 'Paused' : 'Activate';
  return (
    <Pressable
      role="radio"
      aria-label={isPaused ? `${name}, paused` : name}
      aria-checked={isActive}
      onPress={() => isActive || activate()}
      style={({ pressed }) => [
        styles.tile,
        isLarge && styles.wide,
        isActive && { backgroundColor: deepShade(look.tone) },
        pressed && styles.pressed,
      ]}
    >
      <IconTile {...look} size={36} />
      <View style={styles.words}>
        <Text variant="headline" color={isActive ? 'onSolid' : 'text'} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="footnote" color={isActive ? 'onSolid' : 'secondary'}>
          {isActive ? 'Active' : offer}
        </Text>
      </View>
    </Pressable>
  );
}

/** The first few profiles, the active one among them, to be switched with one tap. */
export function ProfileTiles() {
  const styles = useStyles();
  const profiles = useProfiles();
  const activeLater = profiles.slice(MOST_TILES).filter(({ isActive }) => isActive);
  const shown = [...profiles.slice(0, MOST_TILES - activeLater.length), ...activeLater];
  return (
    <View role="radiogroup" aria-label="Active profile" style={styles.tiles}>
      {shown.map((profile) => (
        <Tile key={profile.id} {...profile} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.md,
  },
  tile: {
    width: '48.4%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  wide: { width: '100%' },
  pressed: { opacity: 0.6 },
  words: { flex: 1 },
}));
