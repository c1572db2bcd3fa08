import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../theme';
import { Text } from './text';

/** Shown at the top of every screen. */
export const BannerContext = createContext<ReactNode>(null);

export const KEYBOARD_SAFE_SCROLLING = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'interactive',
  keyboardShouldPersistTaps: 'handled',
} as const satisfies ScrollViewProps;

export interface ChromeProps {
  title: string;
  /** One or more `HeaderButton`s. */
  actions?: ReactNode;
  /** At the end of a large title's line. */
  besideTitle?: ReactNode;
}

/**
 * Fills the navigation bar, and gives what the screen's content starts with.
 * A tab's first screen has a large title, which moves into the bar once it has scrolled away.
 */
export function useScreenChrome({ title, actions, besideTitle }: ChromeProps) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTabRoot = useNavigationState((state) => state.routes[0]?.key === key);
  const banner = use(BannerContext);
  const [scrolled, setScrolled] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: isTabRoot && !scrolled ? '' : title,
      headerShadowVisible: scrolled,
      headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
    });
  }, [navigation, title, actions, isTabRoot, scrolled]);

  const threshold = isTabRoot ? TYPE.largeTitle.lineHeight : SPACE.md;
  const scrollProps = {
    ...KEYBOARD_SAFE_SCROLLING,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > threshold),
  } satisfies ScrollViewProps;

  const top = (
    <>
      {isTabRoot && (
        <View style={styles.largeTitle}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {besideTitle}
        </View>
      )}
      {banner}
    </>
  );
  return { top, scrollProps, paddingTop: isTabRoot ? 0 : SPACE.md };
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  largeTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
