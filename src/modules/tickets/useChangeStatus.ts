import { useTranslation } from 'react-i18next';
import type { Ticket } from '../../api/tickets/ticket-queries';
import { buildTicketUpdate } from '../../api/tickets/ticket-writes';
import { showUndoToast } from '../../hooks/toast';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useWrites } from '../../hooks/useWrites';

/** Returns a function that changes the ticket's status. Closing asks first; resolving offers Undo. */
export function useChangeStatus(ticket: Ticket): (status: Ticket['status']) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();

  function confirmClosing(): Promise<boolean> {
    return requestConfirmation({
      title: t('tickets.closeTitle'),
      message: t('tickets.closeMessage'),
      confirmLabel: t('tickets.close'),
    });
  }

  function restoreStatus(): void {
    // No ticket returns to `new`.
    const status = ticket.status === 'new' ? 'open' : ticket.status;
    void queueAction(buildTicketUpdate(ticket, { status }));
  }

  return async (status) => {
    if (status === 'closed' && !(await confirmClosing())) {
      return;
    }
    const isQueued = await queueAction(buildTicketUpdate(ticket, { status }));
    if (isQueued && status === 'resolved') {
      showUndoToast(t('tickets.toasts.resolved'), restoreStatus);
    }
  };
}
