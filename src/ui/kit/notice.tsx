import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone, useTheme } from '../theme';
import { useAnnouncement } from './announcement';
import type { Action } from './button';
import { Text } from './text';
import { Touchable } from './touchable';

const KINDS = {
  info: { tone: 'blue', icon: Info },
  success: { tone: 'green', icon: CircleCheck },
  warning: { tone: 'orange', icon: TriangleAlert },
  error: { tone: 'red', icon: CircleAlert },
} as const satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

/** A tinted card that says how things stand. The app-wide banner is one too. */
export function Notice({
  kind = 'info',
  icon: Icon = KINDS[kind].icon,
  title,
  message,
  action,
}: NoticeProps) {
  const { tone } = KINDS[kind];
  const { soft, text } = useTheme().tones[tone];
  useAnnouncement(kind === 'error' ? title : undefined);
  return (
    <View
      role={kind === 'error' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor: soft }]}
    >
      <Icon size={20} color={text} />
      <View style={styles.words}>
        <Text variant="subhead" bold>
          {title}
        </Text>
        {message ? <Text variant="footnote">{message}</Text> : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="subhead" color={tone} bold>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  words: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    marginTop: -6,
    marginBottom: -SPACE.md,
  },
});
