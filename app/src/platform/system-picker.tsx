import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { currentLanguage } from './i18n';

interface Props {
  mode: 'date' | 'time';
  /** `2027-03-12` or `21:30`. */
  value: string;
  onChange(value: string): void;
  onDismiss(): void;
}

/** Android shows its own dialog, which closes on a choice; iOS draws wheels in place. */
export const pickerIsDialog = Platform.OS === 'android';

/** Works in UTC, so that the phone's own zone never shifts a wall-clock value. */
export function SystemPicker({ mode, value, onChange, onDismiss }: Props): ReactNode {
  return (
    <DateTimePicker
      testID="system-picker"
      mode={mode}
      display={pickerIsDialog ? 'default' : 'spinner'}
      timeZoneName="UTC"
      locale={currentLanguage() === 'es' ? 'es-AR' : 'en-GB'}
      is24Hour
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2027-01-01T${value}:00Z`)}
      onValueChange={(_event, date) =>
        onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16))
      }
      onDismiss={onDismiss}
    />
  );
}
