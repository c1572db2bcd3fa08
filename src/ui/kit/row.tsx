import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone, themedStyles, useTheme } from '../theme';
import { IconTile } from './avatar';
import { useIsLargeText } from './large-text';
import { Text, type TextColor } from './text';

export interface RowProps {
  title: string;
  /** Smaller type for the title, so that a host name seldom has to break. */
  dense?: boolean;
  subtitle?: string;
  /** At the end of the row, or below the title when both do not fit. */
  value?: string;
  /** Drawn on a tile in `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Instead of an icon: an avatar. */
  leading?: ReactNode;
  /** After the value, and not interactive: a grade or a chip. */
  badge?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers: a toggle or a small button. */
  accessory?: ReactNode;
  /** Below the title, and not interactive: chips or a bar. */
  children?: ReactNode;
  onPress?(): void;
  /** A `link` leads somewhere and has a chevron. The others act at once. */
  kind?: 'link' | 'action' | 'destructive';
  /** Makes the row a choice, with a check mark when true. */
  checked?: boolean;
  /** Whether several of the choices can be checked. */
  multiple?: boolean;
  disabled?: boolean;
}

const HIGHLIGHT_DELAY = 80;

const TITLE_COLORS = { link: 'text', action: 'blue', destructive: 'red' } as const satisfies Record<
  string,
  TextColor
>;

export function Row(props: RowProps) {
  const { icon, tone, accessory, onPress, checked, multiple, disabled } = props;
  const styles = useStyles();
  const isLarge = useIsLargeText();
  const [pressed, setPressed] = useState(false);
  const leading = icon ? <IconTile icon={icon} tone={tone} /> : props.leading;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.ruled, styles.body, Boolean(accessory) && styles.beforeAccessory]}>
        <RowWords {...props} />
        {props.badge && !isLarge && <View>{props.badge}</View>}
        <RowMark {...props} />
      </View>
    </>
  );
  return (
    <View style={[styles.row, pressed && styles.pressed]}>
      {onPress ? (
        <Pressable
          role={checked === undefined ? 'button' : choiceRole}
          aria-checked={checked}
          disabled={disabled}
          // Otherwise every scroll starts by lighting up the row under the finger.
          unstable_pressDelay={HIGHLIGHT_DELAY}
          onPress={() => onPress()}
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          style={styles.main}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {accessory && <View style={styles.ruled}>{accessory}</View>}
    </View>
  );
}

function RowWords(props: RowProps) {
  const { title, dense, subtitle, value, badge, kind = 'link', disabled, children } = props;
  const styles = useStyles();
  const isLarge = useIsLargeText();
  return (
    <View style={styles.words}>
      <View style={styles.line}>
        <View style={[styles.titles, isLarge && styles.largeTitles]}>
          <Text
            variant={dense ? 'subhead' : 'body'}
            color={disabled ? 'secondary' : TITLE_COLORS[kind]}
            numberOfLines={isLarge ? undefined : 3}
            // The end of a host name says whose it is.
            ellipsizeMode={dense ? 'head' : 'tail'}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="secondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {children}
      {isLarge && badge}
    </View>
  );
}

function RowMark({ onPress, kind = 'link', checked, multiple, accessory }: RowProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  if (multiple) {
    return (
      <View style={[styles.circle, checked && styles.filled]}>
        {checked && <Check size={14} strokeWidth={3.5} color={colors.onSolid} />}
      </View>
    );
  }
  if (checked !== undefined) {
    return (
      <View style={styles.check}>
        {checked && <Check size={20} strokeWidth={2.75} color={tones.blue.text} />}
      </View>
    );
  }
  if (!onPress || kind !== 'link' || accessory) return null;
  return (
    <View style={styles.chevron}>
      <ChevronRight size={18} strokeWidth={2.5} color={colors.faint} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.card },
  pressed: { backgroundColor: colors.fill },
  main: { flex: 1, flexDirection: 'row', minHeight: 48, paddingLeft: SPACE.lg },
  leading: { justifyContent: 'center', paddingRight: SPACE.md, paddingVertical: SPACE.sm },
  ruled: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  body: { flex: 1, paddingVertical: 10 },
  beforeAccessory: { paddingRight: SPACE.md },
  words: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', gap: 1 },
  largeTitles: { flexBasis: '75%' },
  value: { flexShrink: 1 },
  check: { width: 20 },
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: tones.gray.solid,
  },
  filled: { borderWidth: 0, backgroundColor: tones.blue.solid },
  chevron: { marginHorizontal: -SPACE.xs },
}));
