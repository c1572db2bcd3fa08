import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { useIsLargeText } from './large-text';
import { Text } from './text';

interface HeadlineProps {
  /** The screen's answer in plain words: "Google heard from 14 of your apps today". */
  title: string;
  detail?: string;
  /** An avatar, icon tile or grade. */
  leading?: ReactNode;
}

export function Headline({ title, detail, leading }: HeadlineProps) {
  const isBeside = !useIsLargeText();
  return (
    <View style={[styles.headline, isBeside && styles.beside]}>
      {leading}
      <View style={[styles.words, isBeside && styles.rest]}>
        <Text variant="title">{title}</Text>
        {detail ? (
          <Text variant="subhead" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xs,
  },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: SPACE.xs },
  rest: { flex: 1 },
});
