import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useDomainScope } from '../../../api/scope';
import { TICKET_CHANNELS, type Ticket } from '../../../api/tickets/ticket-queries';
import {
  buildTicketCreate,
  buildTicketUpdate,
  type TicketInput,
} from '../../../api/tickets/ticket-writes';
import { hasStalledCreate } from '../../../api/writes';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/forms/Field';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { MemberValueRow } from '../../../components/lists/MemberValueRow';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { createTicketFormSchema, getTicketFormValues, type TicketFormValues } from '../ticket-form';
import { AssigneeSheet } from './AssigneeSheet';

const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

/** Edits `ticket`, or creates a ticket and then opens it. */
export function TicketForm({ ticket }: { ticket?: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const contactRef = useRef<TextInput>(null);
  const subjectRef = useRef<TextInput>(null);
  const messageRef = useRef<TextInput>(null);
  const [isAssigning, setIsAssigning] = useState(false);
  const schema = createTicketFormSchema();
  const isCreating = !ticket || hasStalledCreate(scope, ticket.id);

  async function handleSubmit(input: TicketInput, firstValues: TicketFormValues): Promise<void> {
    if (isCreating) {
      return submitForm(buildTicketCreate(scope, input), t('tickets.toasts.created'));
    }
    const changes = getChangedFields(schema.parse(firstValues), input);
    if (hasChanges(changes)) {
      await submitForm(buildTicketUpdate(ticket, changes), t('tickets.toasts.saved'));
    }
  }

  const form = useForm({
    initialValues: getTicketFormValues(ticket),
    schema,
    onSubmit: handleSubmit,
  });

  function openCreatedTicket(): void {
    navigation.dispatch(StackActions.replace('TicketDetail', { ticketId: form.values.id }));
  }

  return (
    <FormScreen
      form={form}
      title={ticket ? t('tickets.editDetails') : t('tickets.newTicket')}
      submitLabel={ticket ? t('common.save') : t('tickets.create')}
      onSubmitted={ticket ? undefined : openCreatedTicket}
    >
      <TextField
        {...form.getTextProps('customerName')}
        {...NEXT_KEY_PROPS}
        label={t('tickets.fields.customerName')}
        placeholder={t('tickets.form.customerPlaceholder')}
        autoFocus={!ticket}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={() => contactRef.current?.focus()}
      />
      <TextField
        {...form.getTextProps('customerContact')}
        {...NEXT_KEY_PROPS}
        ref={contactRef}
        label={t('tickets.fields.customerContact')}
        hint={t('tickets.form.contactHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => subjectRef.current?.focus()}
      />
      <TextField
        {...form.getTextProps('subject')}
        returnKeyType="done"
        {...(isCreating && NEXT_KEY_PROPS)}
        ref={subjectRef}
        label={t('tickets.fields.subject')}
        placeholder={t('tickets.form.subjectPlaceholder')}
        isWrapping
        onSubmitEditing={() => messageRef.current?.focus()}
      />
      {isCreating && (
        <TextField
          {...form.getTextProps('firstMessage')}
          ref={messageRef}
          label={t('tickets.fields.firstMessage')}
          placeholder={t('tickets.form.messagePlaceholder')}
          multiline
        />
      )}
      <Field label={t('tickets.fields.channel')}>
        <ChipGroup
          placement="background"
          options={TICKET_CHANNELS.map((value) => ({
            value,
            label: t(`tickets.channels.${value}`),
          }))}
          value={form.values.channel}
          onChange={(channel) => form.setValues({ channel })}
        />
      </Field>
      {isCreating && (
        <Card>
          <MemberValueRow
            label={t('tickets.fields.assignee')}
            userId={form.values.assigneeId}
            onPress={() => setIsAssigning(true)}
          />
        </Card>
      )}
      {isAssigning && (
        <AssigneeSheet
          value={form.values.assigneeId}
          onChange={(assigneeId) => form.setValues({ assigneeId })}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </FormScreen>
  );
}
