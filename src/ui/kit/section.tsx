import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import type { Action } from './button';
import { Text } from './text';
import { Touchable } from './touchable';

interface HeaderProps {
  title?: string;
  /** A link beside the title: "Show all". */
  action?: Action;
}

interface SectionProps extends HeaderProps {
  footer?: string;
  /** For free content such as a chart. Rows bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

export function Section({ title, action, footer, padded, children }: SectionProps) {
  return (
    <View>
      <SectionHeader title={title} action={action} />
      <RowGroup first last>
        {padded ? <Padded>{children}</Padded> : children}
      </RowGroup>
      <SectionFooter text={footer} />
    </View>
  );
}

/** Free content among a section's rows. */
export function Padded({ children }: { children: ReactNode }) {
  return <View style={useStyles().padded}>{children}</View>;
}

export function SectionHeader({ title, action }: HeaderProps) {
  const styles = useStyles();
  if (!title) return null;
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        aria-level={2}
        variant="subhead"
        color="secondary"
        bold
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="subhead" color="blue">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function SectionFooter({ text }: { text?: string }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Text variant="footnote" color="secondary" style={styles.footer}>
      {text}
    </Text>
  );
}

/** A section's card, or a slice of it. Each row draws a line above itself; the first is clipped. */
export function RowGroup({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, first && styles.top, last && styles.bottom]}>
      <View style={first && styles.withoutFirstLine}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, overflow: 'hidden', borderCurve: 'continuous' },
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  withoutFirstLine: { marginTop: -StyleSheet.hairlineWidth },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  title: { flex: 1 },
  action: { marginTop: -SPACE.lg, marginBottom: -SPACE.sm, paddingTop: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
}));
