import { Text as PlainText, type TextProps as PlainTextProps, StyleSheet } from 'react-native';
import { type Theme, type Tone, TYPE, useTheme } from '../theme';

export type TextColor = Tone | 'text' | 'secondary' | 'onSolid';

interface TextProps extends PlainTextProps {
  variant?: keyof typeof TYPE;
  color?: TextColor;
  bold?: boolean;
  centered?: boolean;
}

/** Large styles grow less than small ones, as iOS's own do. */
const RAMPS: Record<keyof typeof TYPE, PlainTextProps['dynamicTypeRamp']> = {
  largeTitle: 'largeTitle',
  title: 'title2',
  headline: 'headline',
  body: 'body',
  subhead: 'subheadline',
  footnote: 'footnote',
  caption: 'caption1',
};

const colorOf = ({ colors, tones }: Theme, color: TextColor) =>
  color === 'text' || color === 'secondary' || color === 'onSolid'
    ? colors[color]
    : tones[color].text;

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...rest
}: TextProps) {
  const theme = useTheme();
  return (
    <PlainText
      dynamicTypeRamp={RAMPS[variant]}
      style={[
        styles[variant],
        centered ? styles.centered : styles.leading,
        bold && styles.bold,
        { color: colorOf(theme, color) },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // A right-to-left name stays in line with its neighbours.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  bold: { fontWeight: '600' },
});
