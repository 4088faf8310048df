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
import { formatDay, formatTime } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { joinCaption } from '../../../utils/text';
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

function describeTimes(
  booking: Booking,
  day: Date | undefined,
): { title: string; detail?: string } {
  const { startAt, endAt, tripStartedAt, tripEndedAt } = booking;
  const [start, end] =
    tripStartedAt && tripEndedAt ? [tripStartedAt, tripEndedAt] : [startAt, endAt];
  const times = t('common.dates.range', { start: formatTime(start), end: formatTime(end) });
  if (!isSameDay(start, end)) {
    return {
      title: t('common.dates.range', { start: formatDay(start), end: formatDay(end) }),
      detail: times,
    };
  }
  return day && isSameDay(start, day)
    ? { title: times }
    : { title: formatDay(start), detail: times };
}

/** A reservation, an active trip, or a finished trip with its distance. */
export function BookingRow({ booking, day, isReadOnly }: BookingRowProps): ReactElement {
  const navigation = useNavigation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();
  const { id: bookingId, userId, distanceKm, syncState } = booking;
  const { title, detail } = describeTimes(booking, day);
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
      title={title}
      subtitle={
        <RowCaption
          text={joinCaption(detail, driverName)}
          syncState={isUnconfirmed ? undefined : syncState}
        >
          {isUnconfirmed && summary}
        </RowCaption>
      }
      leading={<MemberAvatar userId={userId} size={32} />}
      trailing={!isUnconfirmed && summary}
      onPress={isReadOnly ? undefined : () => navigation.navigate('BookingDetail', { bookingId })}
    />
  );
}
