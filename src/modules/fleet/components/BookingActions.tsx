import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import { buildBookingCancel } from '../../../api/fleet/booking-writes';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { formatTimeRange } from '../../../i18n/format-dates';
import { joinCaption } from '../../../utils/text';
import { isOpenBooking } from '../schedule';

/** The buttons that change or cancel a booking, for those who may. */
export function BookingActions({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRefused = hasStalledCreate(useDomainScope(), booking.id);
  const queueConfirmedAction = useConfirmedAction();
  if (!booking.permissions.canEdit || !(isOpenBooking(booking) || isRefused)) {
    return null;
  }

  function handleCancel(): Promise<void> {
    return queueConfirmedAction(buildBookingCancel(booking), {
      title: t('fleet.booking.cancelTitle'),
      message: joinCaption(booking.vehiclePlate, formatTimeRange(booking.startAt, booking.endAt)),
      confirmLabel: t('fleet.booking.cancel'),
      cancelLabel: t('fleet.booking.keep'),
      successMessage: t('fleet.booking.toasts.cancelled'),
    });
  }

  return (
    <Card>
      <ListRow
        title={t('fleet.booking.changeTimes')}
        leading={<Icon name="pencil-outline" />}
        hasChevron
        onPress={() =>
          navigation.navigate('BookingForm', {
            vehicleId: booking.vehicleId,
            bookingId: booking.id,
          })
        }
      />
      {booking.status === 'reserved' && !isRefused && (
        <ListRow
          title={t('fleet.booking.cancel')}
          titleColor="danger"
          leading={<Icon name="close-circle-outline" color="danger" />}
          onPress={handleCancel}
        />
      )}
    </Card>
  );
}
