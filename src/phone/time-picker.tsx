import DateTimePicker from '@react-native-community/datetimepicker';

interface Props {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
}

/** Picks in UTC, where every time of day exists on every day. */
export function TimePicker({ label, value, onChange }: Props) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="compact"
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${value}:00Z`)}
      onValueChange={(_, date) => onChange(date.toISOString().slice(11, 16))}
    />
  );
}
