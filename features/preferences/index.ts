export {
  DatePickerContext,
  type DatePickerComponent,
  type DatePickerProps,
} from './components/DatePickerContext';
export { DisplayFields } from './components/DisplayFields';
export { ExamDateField, ExamDatePicker } from './components/ExamDateField';
export { NativeDatePicker } from './components/NativeDatePicker';
export { StudyFields } from './components/StudyFields';
export { TargetExamField } from './components/TargetExamField';
export * from './stores/settingsStore';
export type { Settings, TargetExam, Units } from './types';
export * from './utils/targetExam';
