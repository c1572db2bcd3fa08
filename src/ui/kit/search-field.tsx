import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { TextInput, View } from 'react-native';
import { RADIUS, SPACE, TAP_TARGET, TYPE, themedStyles, useTheme } from '../theme';
import { IconButton } from './button';

const MAX_QUERY_LENGTH = 300;

interface SearchFieldProps {
  /** Also the placeholder: "Search apps". */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <Search size={18} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={CircleX}
          tone="gray"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TAP_TARGET,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
  },
}));
