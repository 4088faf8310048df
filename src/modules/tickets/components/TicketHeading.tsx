import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ticket } from '../../../api/tickets/ticket-queries';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { openContactUrl } from '../../../hooks/contact-links';
import { spacing } from '../../../theme';
import { parseCustomerContact } from '../customer-contact';

/** The subject, which a tap expands beyond two lines, and the call button. */
export function TicketHeading({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { phoneNumber } = parseCustomerContact(ticket.customerContact);
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="headline"
        numberOfLines={isExpanded ? undefined : 2}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.subject}
      >
        {ticket.subject}
      </Text>
      {phoneNumber !== undefined && (
        <IconButton
          icon="call-outline"
          color="accent"
          label={t('tickets.call', { name: ticket.customerName })}
          onPress={() => openContactUrl(`tel:${phoneNumber}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  subject: { flex: 1, paddingRight: spacing.md },
});
