import { EventDetailScreen } from '../../modules/calendar/EventDetailScreen';
import { EventFormScreen } from '../../modules/calendar/EventFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const calendarScreens = (
  <>
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="EventForm" component={EventFormScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
