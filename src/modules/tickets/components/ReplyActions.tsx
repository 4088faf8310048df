import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ticket } from '../../../api/tickets/ticket-queries';
import { Chip } from '../../../components/Chip';
import { buildMailUrl, buildSmsUrl, openContactUrl } from '../../../hooks/contact-links';
import { spacing } from '../../../theme';
import { buildMailSubject, parseCustomerContact } from '../customer-contact';

/** Hands a reply to the phone's mail or SMS composer, since the server sends nothing to customers. */
export function ReplyActions({ ticket, body }: { ticket: Ticket; body: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { emailAddress, phoneNumber } = parseCustomerContact(ticket.customerContact);
  const subject = buildMailSubject(ticket);
  return (
    <View style={styles.actions}>
      {emailAddress !== undefined && (
        <Chip
          placement="background"
          icon="mail-outline"
          label={t('tickets.sendByMail')}
          onPress={() => openContactUrl(buildMailUrl(emailAddress, { subject, body }))}
        />
      )}
      {phoneNumber !== undefined && (
        <Chip
          placement="background"
          icon="chatbubble-outline"
          label={t('tickets.sendBySms')}
          onPress={() => openContactUrl(buildSmsUrl(phoneNumber, body))}
        />
      )}
      {emailAddress === undefined && phoneNumber === undefined && (
        <Chip
          placement="background"
          label={t('tickets.addContact')}
          onPress={() => navigation.navigate('TicketForm', { ticketId: ticket.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
