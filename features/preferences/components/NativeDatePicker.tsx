import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Dialog } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';
import { getLocalIsoDate, getLocalNoonMs, type IsoDate } from '@/shared/utils/calendar';

import type { DatePickerProps } from './DatePickerContext';

function toLocalDate(date: IsoDate): Date {
  return new Date(getLocalNoonMs(date));
}

/** On Android the library opens the system dialog, which has its own buttons. */
function AndroidDatePicker({ value, minimumDate, onSelect, onClose }: DatePickerProps) {
  // Created once, because any new prop resets the day selected in the open dialog.
  const [picker] = useState(() => (
    <DateTimePicker
      value={toLocalDate(value)}
      minimumDate={toLocalDate(minimumDate)}
      onValueChange={(_event, date) => onSelect(getLocalIsoDate(date.getTime()))}
      onDismiss={onClose}
    />
  ));
  return picker;
}

function IosDatePicker({ value, minimumDate, onSelect, onClose }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Dialog title="Exam date" onClose={onClose}>
      <DateTimePicker
        display="inline"
        style={{ alignSelf: 'center' }}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        value={toLocalDate(selectedDate)}
        minimumDate={toLocalDate(minimumDate)}
        onValueChange={(_event, date) => setSelectedDate(getLocalIsoDate(date.getTime()))}
      />
      <Button label="Set date" onPress={() => onSelect(selectedDate)} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
