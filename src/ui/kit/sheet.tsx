import { type ReactNode, useEffect } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ElevatedContext, SPACE, themedStyles } from '../theme';
import { type Action, HeaderButton } from './button';
import { useConfirmDiscard } from './leave-guard';
import { Content } from './screen';
import { Text } from './text';
import { ToastHost } from './toast';

let openSheets = 0;

/** iOS presents a further sheet only from within the one that is open. */
export const isSheetOpen = (): boolean => openSheets > 0;

interface SheetProps {
  title: string;
  onClose(): void;
  closeLabel?: string;
  /** The button that completes the sheet: "Save". */
  action?: Action & { disabled?: boolean };
  /** Asks before closing. */
  edited?: boolean;
  children: ReactNode;
}

/** A sheet that scrolls and spaces its children as a screen does. It is open while it is mounted. */
export function Sheet({ children, ...frame }: SheetProps) {
  return (
    <SheetFrame {...frame}>
      <Content>{children}</Content>
    </SheetFrame>
  );
}

/** A sheet around content that scrolls by itself. */
export function SheetFrame(props: SheetProps) {
  return (
    <ElevatedContext value>
      <PageSheet {...props} />
    </ElevatedContext>
  );
}

function PageSheet({
  title,
  onClose,
  closeLabel = 'Cancel',
  action,
  edited,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  useEffect(() => {
    openSheets += 1;
    return () => {
      openSheets -= 1;
    };
  }, []);
  const close = async () => {
    if (!edited || (await confirmDiscard())) onClose();
  };
  return (
    <Modal
      aria-label={title}
      presentationStyle="pageSheet"
      animationType={useReducedMotion() ? 'none' : 'slide'}
      allowSwipeDismissal={!edited}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <View style={styles.side}>
            <HeaderButton label={closeLabel} onPress={close} />
          </View>
          <Text
            role="heading"
            variant="headline"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={[styles.side, styles.end]}>
            {action && <HeaderButton bold {...action} />}
          </View>
        </View>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.sm },
  side: { flexGrow: 1, flexBasis: 92, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
