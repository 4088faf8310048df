import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSearchResults } from '../../api/lists';
import {
  matchesTicketSearch,
  TICKET_FILTERS,
  useTickets,
  type TicketFilter,
} from '../../api/tickets/ticket-queries';
import { ChipGroup } from '../../components/ChipGroup';
import { formatListCount } from '../../components/lists/list-entries';
import { TabScreen } from '../../components/screen/TabScreen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { TicketList } from './components/TicketList';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TicketFilter>('open');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  // A search ignores the filter, because a caller doesn't know their ticket's status.
  const requestedTickets = useTickets(searchText ? { searchText } : { filter });
  const openTickets = useTickets({ filter: 'open' });
  const resolvedTickets = useTickets({ filter: 'resolved' });
  const cachedTickets = { ...openTickets, items: [...openTickets.items, ...resolvedTickets.items] };
  const tickets = searchText
    ? selectSearchResults(requestedTickets, cachedTickets, (ticket) =>
        matchesTicketSearch(ticket, searchText),
      )
    : requestedTickets;
  const filterOptions = TICKET_FILTERS.map((value) => ({
    value,
    label: t(`tickets.filters.${value}`),
    count: value === 'open' ? formatListCount(openTickets) : undefined,
  }));

  return (
    <TabScreen
      title={t('common.tabs.inbox')}
      search={{ label: t('tickets.searchLabel'), value: typedText, onChangeText: setTypedText }}
      chips={
        searchText === '' && (
          <ChipGroup
            isScrollable
            placement="header"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        )
      }
    >
      <TicketList key={filter} tickets={tickets} filter={filter} searchText={searchText} />
    </TabScreen>
  );
}
