import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { messageOf } from '../../model/errors';
import { SPACE, useTheme } from '../theme';
import { type Action, Button } from './button';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.state}>
      <Icon size={48} strokeWidth={1.5} color={tones.gray.solid} />
      <View style={styles.words}>
        <Text variant="title" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" color="secondary" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState({ label = 'Loading…' }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden color={colors.secondary} />
      <Text variant="subhead" color="secondary" centered>
        {label}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({
  title = 'This could not be loaded',
  error,
  onRetry,
}: ErrorStateProps) {
  return (
    <View role="alert">
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={messageOf(error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingVertical: 40 },
  words: { alignSelf: 'stretch', gap: 6 },
});
