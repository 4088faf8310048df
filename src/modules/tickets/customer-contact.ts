import { t } from 'i18next';
import { UNSENT_TICKET_NUMBER, type Ticket } from '../../api/tickets/ticket-queries';

const EMAIL_ADDRESS_PATTERN = /^[^\s@<>]+@[^\s@<>]+\.[^\s@<>]+$/;
const PHONE_NUMBER_PATTERN = /^\+?\d{5,15}$/;
const PHONE_PUNCTUATION = /[\s()./\u2010-\u2015-]/g;
// Phones wrap a number that is copied from Contacts in these invisible characters.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

interface CustomerContact {
  emailAddress: string | undefined;
  /** Digits, after a plus if the number is international. */
  phoneNumber: string | undefined;
}

function normalizePhoneNumber(text: string): string {
  // In "+44 (0)20 …", the zero is dialled only without the country code.
  const dialledText = text.startsWith('+') ? text.replace('(0)', '') : text;
  return dialledText.replace(PHONE_PUNCTUATION, '');
}

/** Finds an e-mail address and a phone number among the comma-separated parts of a contact. */
export function parseCustomerContact(customerContact: string | null): CustomerContact {
  const parts = (customerContact ?? '')
    .replace(DIRECTION_MARKS, '')
    .split(/[,;]/)
    .map((part) => part.trim());
  return {
    emailAddress: parts.find((part) => EMAIL_ADDRESS_PATTERN.test(part)),
    phoneNumber: parts.map(normalizePhoneNumber).find((part) => PHONE_NUMBER_PATTERN.test(part)),
  };
}

export function buildMailSubject({ subject, number }: Ticket): string {
  return number === UNSENT_TICKET_NUMBER ? subject : t('tickets.mailSubject', { subject, number });
}
