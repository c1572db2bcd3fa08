import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, type Ref, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BLOCK_GAP, SPACE, themedStyles } from '../theme';
import { type ChromeProps, KEYBOARD_SAFE_SCROLLING, useScreenChrome } from './screen-chrome';

/** A scrolling column of sections. */
export function Content({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <ScrollView
      {...KEYBOARD_SAFE_SCROLLING}
      tabIndex={0}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...rest}
    />
  );
}

/** A screen of the navigator. It spaces its children. */
export function Screen({ children, ...chrome }: ChromeProps & { children?: ReactNode }) {
  const { top, scrollProps, paddingTop } = useScreenChrome(chrome);
  const view = useRef<ScrollView>(null);
  useScrollToTop(view);
  return (
    <Content ref={view} {...scrollProps} contentContainerStyle={{ paddingTop }}>
      {top}
      {children}
    </Content>
  );
}

/** A whole display outside the navigator, with its buttons in a `footer` that stays in view. */
export function Page({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <Content contentContainerStyle={styles.pageContent}>{children}</Content>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { gap: BLOCK_GAP, padding: SPACE.lg, paddingBottom: SPACE.xxl },
  page: { flex: 1, backgroundColor: colors.background },
  pageContent: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.lg },
}));
