import { formatDate, formatTime, fromLagos, lagosDate, lagosTime } from '@faaji/contract/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { serverNow } from '../api/clock';
import { Button } from './button';

export interface WhenProps {
  label: string;
  /** A `date` is written `2027-01-16` and a `time` `19:30`. Both are in Lagos, and never empty. */
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}

export function WhenInput({ label, mode, value, onChange }: WhenProps) {
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? fromLagos(value) : fromLagos(lagosDate(serverNow()), value),
    timeZoneName: 'Africa/Lagos',
    onValueChange: (_event: unknown, picked: Date) => onChange((isDate ? lagosDate : lagosTime)(picked)),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} aria-label={label} style={{ alignSelf: 'flex-start' }} />;

  const shown = (isDate ? formatDate : formatTime)(picker.value);
  return (
    <Button
      label={shown}
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
