import { useState } from 'react';

import type { DatePickerProps } from '@/features/preferences';
import { Button, Dialog } from '@/shared/components/ui';
import { fontFamilies, radii, spacing, useTheme } from '@/shared/theme';

/** The native picker renders nothing in a browser. */
export function BrowserDatePicker({ value, minimumDate, onSelect, onClose }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const isValid = /^\d{4}-\d\d-\d\d$/.test(selectedDate) && selectedDate >= minimumDate;
  return (
    <Dialog title="Exam date" onClose={onClose}>
      <input
        type="date"
        aria-label="Date"
        min={minimumDate}
        value={selectedDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.control,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${fontFamilies.regular}`,
        }}
      />
      <Button label="Set date" isDisabled={!isValid} onPress={() => onSelect(selectedDate)} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
