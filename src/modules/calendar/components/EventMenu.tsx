import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent } from '../../../api/events/event-queries';
import { buildEventDelete } from '../../../api/events/event-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';

export function EventMenu({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();

  function handleDelete(): Promise<void> {
    return deleteRecord(buildEventDelete(event), {
      title: t('calendar.deleteTitle'),
      message: t('calendar.deleteMessage', { title: event.title }),
      successMessage: t('calendar.toasts.deleted'),
    });
  }

  return (
    <ActionMenu
      placement="header"
      title={event.title}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          isHidden: !event.permissions.canEdit,
          onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          isHidden: !event.permissions.canDelete,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
