import { t } from 'i18next';
import { LIMITS } from '../../api/limits';
import type { Ticket } from '../../api/tickets/ticket-queries';

/** "Visit <customer>", or only the customer's name if that would exceed the title's limit. */
export function buildVisitTitle({ customerName }: Ticket): string {
  const title = t('tickets.linkedWork.visitTitle', { name: customerName });
  return title.length > LIMITS.titleLength ? customerName : title;
}
