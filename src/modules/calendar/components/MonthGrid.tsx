import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { Card } from '../../../components/Card';
import { getDeviceLocale } from '../../../device/locale';
import { formatIsoDate, parseDate } from '../../../i18n/format-dates';
import { useCalendar } from '../calendar-context';
import { DayCell } from './DayCell';
import { SwipeView } from './SwipeView';
import { WeekdayRow } from './WeekdayRow';

// Calendar reads its theme only once, so the card behind it supplies the light or dark colour.
const GRID_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function GridDay({ date, state }: { date?: DateData; state?: string }): ReactElement | undefined {
  return date && <DayCell day={parseDate(date.dateString)} isMuted={state === 'disabled'} />;
}

export function MonthGrid(): ReactElement {
  const { selectedDay, selectDay } = useCalendar();
  return (
    <Card>
      <SwipeView onSwipe={(step) => selectDay(addMonths(selectedDay, step))}>
        <Calendar
          initialDate={formatIsoDate(startOfMonth(selectedDay))}
          firstDay={getDeviceLocale().weekStartsOn}
          theme={GRID_THEME}
          customHeader={WeekdayRow}
          dayComponent={GridDay}
        />
      </SwipeView>
    </Card>
  );
}
