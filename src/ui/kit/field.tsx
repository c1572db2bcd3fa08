import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { Ref } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { SPACE, TAP_TARGET, TYPE, themedStyles, useTheme } from '../theme';
import { useAnnouncement } from './announcement';
import { Text } from './text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const KEYBOARDS = {
  text: {},
  domain: { ...VERBATIM, inputMode: 'url' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  // A number pad has no return key, and gets a Done bar only when one is asked for.
  decimal: { inputMode: 'decimal', enterKeyHint: 'done' },
} as const satisfies Record<string, TextInputProps>;

interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Chooses the keyboard. */
  kind?: keyof typeof KEYBOARDS;
  ref?: Ref<TextInput>;
}

/** A labelled text input, as a row of a section. */
export function Field({ label, error, kind = 'text', ...input }: FieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.field}>
        <Text variant="footnote" color={error ? 'red' : 'secondary'} accessibilityElementsHidden>
          {label}
        </Text>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          clearButtonMode="while-editing"
          style={[styles.input, input.multiline && styles.multiline]}
          {...KEYBOARDS[kind]}
          {...input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `Field` that holds one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Says what is wrong with the field or row above it. */
export function FieldError({ message }: { message?: string }) {
  const styles = useStyles();
  const { tones } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <CircleAlert size={15} color={tones.red.text} />
      <Text variant="footnote" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    marginLeft: SPACE.lg,
    paddingRight: SPACE.lg,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  input: {
    minHeight: TAP_TARGET,
    marginTop: -SPACE.sm,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 132,
    maxHeight: 264,
    marginTop: 0,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 10,
  },
  message: { flex: 1 },
}));
