import { createContext, type ComponentType } from 'react';

import type { IsoDate } from '@/shared/utils/calendar';

/** A date picker is open while it is mounted. */
export interface DatePickerProps {
  value: IsoDate;
  minimumDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;

/** Provided by the entry point. */
export const DatePickerContext = createContext<{ DatePicker: DatePickerComponent } | null>(null);
