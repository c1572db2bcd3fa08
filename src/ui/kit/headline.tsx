import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { Text } from './text';

interface HeadlineProps {
  /** The screen's answer in plain words: "Google heard from 14 of your apps today". */
  title: string;
  detail?: string;
  /** An avatar, icon tile or grade. */
  leading?: ReactNode;
}

export function Headline({ title, detail, leading }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      {leading}
      <View style={styles.words}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xs,
  },
  words: { flex: 1, gap: SPACE.xs },
});
