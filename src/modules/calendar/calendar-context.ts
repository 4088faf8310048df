import { createContext } from 'react';
import type { QueryState } from '../../api/query-state';
import { useRequiredContext } from '../../utils/required-context';
import type { CalendarEntry } from './calendar-entries';

interface CalendarState {
  now: Date;
  /** The start of the selected day. */
  selectedDay: Date;
  selectDay: (day: Date) => void;
  /** The entries of every day in the selected month's grid. */
  entries: CalendarEntry[];
  query: QueryState;
}

// A context, because react-native-calendars renders the day cells and passes on no custom props.
export const CalendarContext = createContext<CalendarState | null>(null);

export function useCalendar(): CalendarState {
  return useRequiredContext(CalendarContext, 'CalendarContext');
}
