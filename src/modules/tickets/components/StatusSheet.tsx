import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '../../../api/tickets/ticket-queries';
import { IconTile } from '../../../components/IconTile';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { STATUS_APPEARANCES } from '../ticket-appearance';
import { useChangeStatus } from '../useChangeStatus';

const TARGET_STATUSES: Ticket['status'][] = ['open', 'waiting', 'resolved', 'closed'];

interface StatusSheetProps {
  ticket: Ticket;
  onClose: () => void;
}

export function StatusSheet({ ticket, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus(ticket);
  const statuses = ticket.status === 'new' ? [ticket.status, ...TARGET_STATUSES] : TARGET_STATUSES;
  return (
    <OptionSheet
      title={t('tickets.fields.status')}
      options={statuses.map((value) => ({
        value,
        label: t(`tickets.statuses.${value}`),
        description: t(`tickets.statusDescriptions.${value}`),
        leading: <IconTile {...STATUS_APPEARANCES[value]} />,
      }))}
      value={ticket.status}
      onChange={changeStatus}
      onClose={onClose}
    />
  );
}
