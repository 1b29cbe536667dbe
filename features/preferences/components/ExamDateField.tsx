import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useContext, useState } from 'react';

import { Button, Column, ListCard } from '@/shared/components/ui';
import { useClock } from '@/shared/hooks/useClock';
import { formatDate, getLocalIsoDate, getLocalNoonMs } from '@/shared/utils/calendar';

import { updateSettings, useSetting } from '../stores/settingsStore';
import { DatePickerContext } from './DatePickerContext';

/** Open while it is mounted; saves the chosen date to the settings. */
export function ExamDatePicker({ onClose }: { onClose: () => void }) {
  const context = useContext(DatePickerContext);
  const examDate = useSetting('examDate');
  const today = useClock(({ nowMs }) => getLocalIsoDate(nowMs));
  if (!context) throw new Error('ExamDatePicker requires a DatePickerContext provider');
  return (
    <context.DatePicker
      value={examDate !== null && examDate > today ? examDate : today}
      minimumDate={today}
      onClose={onClose}
      onSelect={(date) => {
        onClose();
        updateSettings({ examDate: date });
      }}
    />
  );
}

export function ExamDateField() {
  const examDate = useSetting('examDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="xs">
      <ListCard
        icon={CalendarDays}
        title="Exam date"
        subtitle={examDate ? formatDate(getLocalNoonMs(examDate), 'fullDate') : 'Not set'}
        onPress={() => setIsPickerOpen(true)}
      />
      {examDate !== null && (
        <Button
          variant="text"
          label="Remove exam date"
          onPress={() => updateSettings({ examDate: null })}
        />
      )}
      {isPickerOpen && <ExamDatePicker onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}
