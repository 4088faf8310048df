import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListResult } from '../../../api/lists';
import type { Ticket, TicketFilter } from '../../../api/tickets/ticket-queries';
import { CardList } from '../../../components/lists/CardList';
import { useNow } from '../../../hooks/useNow';
import { TicketRow } from './TicketRow';

interface TicketListProps {
  tickets: ListResult<Ticket>;
  filter: TicketFilter;
  searchText: string;
}

export function TicketList({ tickets, filter, searchText }: TicketListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const sections = useMemo(() => {
    const header = searchText ? { title: t('tickets.searchResults') } : undefined;
    return [{ key: 'tickets', header, items: tickets.items }];
  }, [searchText, t, tickets.items]);
  const createAction = {
    label: t('tickets.newTicket'),
    onPress: () => navigation.navigate('TicketForm', {}),
  };

  return (
    <CardList
      query={tickets}
      sections={sections}
      renderItem={(ticket) => <TicketRow ticket={ticket} now={now} />}
      searchText={searchText}
      empty={{
        icon: 'file-tray-outline',
        title: t(`tickets.empty.${filter}.title`),
        message: t(`tickets.empty.${filter}.message`),
        action: filter === 'open' ? createAction : undefined,
      }}
      floatingAction={createAction}
    />
  );
}
