import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExamDatePicker, getDaysUntilExam, TARGET_EXAMS, useSetting } from '@/features/preferences';
import { AppPressable, AppText, Caption, Column, Icon, Row } from '@/shared/components/ui';
import { useClock } from '@/shared/hooks/useClock';
import { sizes } from '@/shared/theme';
import { formatDate, getLocalNoonMs } from '@/shared/utils/calendar';
import { formatCount } from '@/shared/utils/formatCount';

function SetDateLink({ label }: { label: string }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <AppPressable aria-label={label} onPress={() => setIsPickerOpen(true)} style={styles.link}>
        <Row>
          <Icon icon={CalendarDays} color="onPrimary" size={18} />
          <AppText weight="medium" color="onPrimary" style={styles.linkText}>
            {label}
          </AppText>
        </Row>
      </AppPressable>
      {isPickerOpen && <ExamDatePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

export function ExamCountdown() {
  const examDate = useSetting('examDate');
  const examName = TARGET_EXAMS[useSetting('targetExam')].name;
  const dayCount = useClock(({ nowMs }) => getDaysUntilExam(examDate, nowMs));
  const dateLabel = examDate && formatDate(getLocalNoonMs(examDate), 'monthDay');
  return (
    <Column>
      <Caption weight="medium" color="onPrimaryVariant">
        {[examName, dateLabel].filter(Boolean).join(' · ')}
      </Caption>
      {dayCount === null ? (
        <>
          <AppText variant="title" color="onPrimary">
            {examDate ? 'That date has passed' : 'A little every day'}
          </AppText>
          <SetDateLink label={examDate ? 'Set a new date' : 'Set your exam date'} />
        </>
      ) : (
        <Column accessible>
          <AppText variant="display" color="onPrimary">
            {dayCount === 0 ? 'Today' : formatCount(dayCount, 'day')}
          </AppText>
          <AppText color="onPrimary">
            {dayCount === 0 ? 'is exam day. Good luck!' : 'until your exam'}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
