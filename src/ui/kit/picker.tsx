import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { GroupedList } from './grouped-list';
import { Row, type RowProps } from './row';
import { SearchField } from './search-field';
import { SheetFrame } from './sheet';
import { EmptyState } from './states';
import { useTrailingValue } from './trailing-value';

const MOST_WITHOUT_SEARCH = 10;

type OptionValue = string | number | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface ChoiceProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  /** Says why there are no options. */
  emptyMessage?: string;
}

interface OptionListProps<Value extends OptionValue> extends Omit<ChoiceProps<Value>, 'title'> {
  multiple?: boolean;
  isChecked(value: Value): boolean;
  onPress(value: Value): void;
}

function OptionList<Value extends OptionValue>({
  options,
  emptyMessage,
  multiple,
  isChecked,
  onPress,
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const sought = useTrailingValue(query).trim().toLowerCase();
  const sections = useMemo(() => {
    const matches = ({ label, detail = '' }: Option<Value>) =>
      `${label} ${detail}`.toLowerCase().includes(sought);
    return [{ items: options.filter(matches) }];
  }, [options, sought]);
  return (
    <>
      {options.length > MOST_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField label="Search" value={query} onChange={setQuery} />
        </View>
      )}
      <GroupedList
        paddingTop={SPACE.sm}
        sections={sections}
        keyOf={({ value }) => JSON.stringify(value)}
        renderItem={({ value, label, detail, leading }) => (
          <Row
            title={label}
            subtitle={detail}
            leading={leading}
            multiple={multiple}
            checked={isChecked(value)}
            onPress={() => onPress(value)}
          />
        )}
        empty={
          sought ? (
            <EmptyState
              icon={SearchX}
              title="No results"
              message="Check the spelling, or try another search."
            />
          ) : (
            <EmptyState icon={SearchX} title="Nothing to choose from" message={emptyMessage} />
          )
        }
      />
    </>
  );
}

interface PickOneProps<Value extends OptionValue> extends ChoiceProps<Value> {
  value?: NoInfer<Value> | null;
  onChange(value: Value): void;
}

/** Picks one option, and closes. */
export function PickerSheet<Value extends OptionValue>({
  title,
  value,
  onChange,
  onClose,
  ...list
}: PickOneProps<Value> & { onClose(): void }) {
  return (
    <SheetFrame title={title} onClose={onClose}>
      <OptionList
        {...list}
        isChecked={(option) => option === value}
        onPress={(option) => {
          onClose();
          onChange(option);
        }}
      />
    </SheetFrame>
  );
}

interface PickManyProps<Value extends OptionValue> extends ChoiceProps<Value> {
  values: readonly Value[];
  onChange(values: Value[]): void;
  onClose(): void;
}

/** Picks any number of options, and reports them on "Done". */
export function MultiPickerSheet<Value extends OptionValue>({
  title,
  values,
  onChange,
  onClose,
  ...list
}: PickManyProps<Value>) {
  const [checked, setChecked] = useState(() => new Set(values));
  const edited = checked.size !== values.length || values.some((value) => !checked.has(value));
  const toggle = (value: Value) => {
    const next = new Set(checked);
    if (!next.delete(value)) next.add(value);
    setChecked(next);
  };
  const finish = () => {
    onClose();
    onChange([...checked]);
  };
  return (
    <SheetFrame
      title={title}
      onClose={onClose}
      edited={edited}
      action={{ label: 'Done', onPress: finish }}
    >
      <OptionList {...list} multiple isChecked={(value) => checked.has(value)} onPress={toggle} />
    </SheetFrame>
  );
}

type PickerRowProps<Value extends OptionValue> = PickOneProps<Value> &
  Pick<RowProps, 'subtitle' | 'icon' | 'tone' | 'disabled'> & { placeholder?: string };

/** A row that shows the chosen option, and opens a sheet to change it. */
export function PickerRow<Value extends OptionValue>({
  subtitle,
  icon,
  tone,
  disabled,
  placeholder = 'Choose',
  ...picker
}: PickerRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = picker.options.find(({ value }) => value === picker.value);
  return (
    <>
      <Row
        {...{ subtitle, icon, tone, disabled }}
        title={picker.title}
        value={chosen?.label ?? placeholder}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
