import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../../api/events/event-queries';
import {
  buildEventCreate,
  buildEventUpdate,
  type EventInput,
} from '../../../api/events/event-writes';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { createEventFormSchema, type EventFormValues } from '../event-form';
import { InvitationFields } from './InvitationFields';
import { TimeFields } from './TimeFields';

interface EventFormProps {
  initialValues: EventFormValues;
  /** The event being edited, unless it is new. */
  event?: CalendarEvent;
}

export function EventForm({ initialValues, event }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const schema = createEventFormSchema();
  const hasOtherResponses = event?.attendees.some(
    ({ userId, response }) => userId !== scope.userId && response !== 'pending',
  );

  async function handleSubmit(input: EventInput, firstValues: EventFormValues): Promise<void> {
    if (!event || hasStalledCreate(scope, event.id)) {
      return submitForm(buildEventCreate(scope, input), t('calendar.toasts.created'));
    }
    const changes = getChangedFields(schema.parse(firstValues), input);
    if (hasChanges(changes)) {
      await submitForm(buildEventUpdate(scope, event, input, changes), t('calendar.toasts.saved'));
    }
  }

  const form = useForm({ initialValues, schema, onSubmit: handleSubmit });
  return (
    <FormScreen
      form={form}
      title={event ? t('calendar.editEvent') : t('calendar.newEvent')}
      submitLabel={event ? t('common.save') : t('calendar.create')}
    >
      <TextField
        {...form.getTextProps('title')}
        label={t('calendar.fields.title')}
        placeholder={t('calendar.titlePlaceholder')}
        isWrapping
        autoFocus={initialValues.title === ''}
        returnKeyType="done"
      />
      <TimeFields form={form} hint={hasOtherResponses ? t('calendar.rescheduleHint') : undefined} />
      <TextField
        {...form.getTextProps('location')}
        label={t('calendar.fields.location')}
        placeholder={t('calendar.locationPlaceholder')}
        isWrapping
        returnKeyType="done"
      />
      <InvitationFields form={form} />
    </FormScreen>
  );
}
