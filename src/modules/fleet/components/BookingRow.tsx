import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Booking } from '../../../api/fleet/booking-queries';
import { useDomainScope } from '../../../api/scope';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { formatTime, formatTimeRange } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { formatKilometres } from '../fleet-appearance';
import { isAwaitingConfirmation } from '../schedule';
import { BookingBadge } from './BookingBadge';
import { RowCaption } from './RowCaption';

interface BookingRowProps {
  booking: Synced<Booking>;
  /** The day that the surrounding section names. A booking within it shows only its times. */
  day?: Date;
  isReadOnly?: boolean;
}

function formatBookingTimes(booking: Booking, day: Date | undefined): string {
  const { startAt, endAt, tripStartedAt, tripEndedAt } = booking;
  if (tripStartedAt && tripEndedAt) {
    return formatTimeRange(tripStartedAt, tripEndedAt);
  }
  return day && isSameDay(startAt, day) && isSameDay(endAt, day)
    ? t('common.dates.range', { start: formatTime(startAt), end: formatTime(endAt) })
    : formatTimeRange(startAt, endAt);
}

/** A reservation, an active trip, or a finished trip with its distance. */
export function BookingRow({ booking, day, isReadOnly }: BookingRowProps): ReactElement {
  const navigation = useNavigation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();
  const { id: bookingId, userId, distanceKm, syncState } = booking;
  const driverName = userId === scope.userId ? t('common.you') : getMemberName(userId);
  const summary =
    distanceKm === null ? (
      <View>
        <BookingBadge booking={booking} />
      </View>
    ) : (
      <Text weight="semibold" isTabular>
        {formatKilometres(distanceKm)}
      </Text>
    );
  // "Not confirmed yet" is too wide to stand beside the times, and it replaces the pending mark.
  const isUnconfirmed = isAwaitingConfirmation(booking);

  return (
    <ListRow
      title={formatBookingTimes(booking, day)}
      subtitle={
        <RowCaption text={driverName} syncState={isUnconfirmed ? undefined : syncState}>
          {isUnconfirmed && summary}
        </RowCaption>
      }
      leading={<MemberAvatar userId={userId} size={32} />}
      trailing={!isUnconfirmed && summary}
      onPress={isReadOnly ? undefined : () => navigation.navigate('BookingDetail', { bookingId })}
    />
  );
}
