import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { TICKET_CHANNELS, type Ticket } from '../../api/tickets/ticket-queries';
import type { TicketInput } from '../../api/tickets/ticket-writes';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../components/forms/text-schemas';

export type TicketFormValues = TicketInput & { customerContact: string };

export function createTicketFormSchema(): z.ZodType<TicketInput, TicketFormValues> {
  return z.object({
    id: z.string(),
    customerName: createRequiredTextSchema(LIMITS.titleLength, t('tickets.form.customerRequired')),
    customerContact: createOptionalTextSchema(LIMITS.emailLength),
    subject: createRequiredTextSchema(LIMITS.titleLength, t('tickets.form.subjectRequired')),
    firstMessage: createTextSchema(LIMITS.longTextLength),
    channel: z.enum(TICKET_CHANNELS),
    assigneeId: z.string().nullable(),
  });
}

export function getTicketFormValues(ticket: Ticket | undefined): TicketFormValues {
  return {
    id: ticket?.id ?? randomUUID(),
    customerName: ticket?.customerName ?? '',
    customerContact: ticket?.customerContact ?? '',
    subject: ticket?.subject ?? '',
    firstMessage: ticket?.firstComment?.body ?? '',
    channel: ticket?.channel ?? 'phone',
    assigneeId: ticket?.assigneeId ?? null,
  };
}
