import { TicketDetailScreen } from '../../modules/tickets/TicketDetailScreen';
import { TicketFormScreen } from '../../modules/tickets/TicketFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const ticketScreens = (
  <>
    <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
    <Stack.Screen name="TicketForm" component={TicketFormScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
