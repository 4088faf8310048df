import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ticket } from '../../../api/tickets/ticket-queries';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';

export function CustomerCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        title={ticket.customerName}
        subtitle={
          <Text variant="caption" color="textMuted" selectable>
            {ticket.customerContact || t('tickets.noContact')}
          </Text>
        }
        leading={<Avatar name={ticket.customerName} />}
      />
    </Card>
  );
}
