import { useEffect, useId } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SECOND } from '../../model/time';
import { RADIUS, SPACE, TAB_BAR_HEIGHT, themedStyles } from '../theme';
import { useAnnouncement } from './announcement';
import { SmallButton } from './button';
import { Text } from './text';

const TIME_TO_READ = 4 * SECOND;
const TIME_TO_UNDO = 8 * SECOND;

interface Toast {
  message: string;
  undo?(): void;
}

// A sheet covers the app's own host, so it brings another. The newest host shows the toast.
const useToasts = create<{ toast: Toast | null; hosts: string[] }>(() => ({
  toast: null,
  hosts: [],
}));

const dismiss = () => useToasts.setState({ toast: null });

function show(message: string, options?: Pick<Toast, 'undo'>): void {
  // The keyboard would cover the toast, and its Undo.
  Keyboard.dismiss();
  useToasts.setState({ toast: { message, ...options } });
}

/** Gives `toast(message, { undo })`, which briefly says what has just happened. */
export const useToast = () => show;

export function ToastHost() {
  const id = useId();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToasts(({ toast, hosts }) => (hosts.at(-1) === id ? toast : null));
  useAnnouncement(toast?.message);

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, toast.undo ? TIME_TO_UNDO : TIME_TO_READ);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, undo } = toast;
  return (
    <View role="status" style={[styles.toast, { bottom: bottom + TAB_BAR_HEIGHT + SPACE.md }]}>
      <View style={styles.message}>
        <Text variant="subhead">{message}</Text>
      </View>
      {undo && (
        <SmallButton
          label="Undo"
          onPress={() => {
            dismiss();
            undo();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACE.xl,
    right: SPACE.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 28px rgba(0, 0, 0, 0.24)',
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 15 },
}));
