import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentBookings, type Booking } from '../../../api/fleet/booking-queries';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import type { ListResult } from '../../../api/lists';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { getDayRange, hasOverlap, isOpenBooking } from '../schedule';
import { BookingRow } from './BookingRow';
import { DayTimeline } from './DayTimeline';
import { PreviewSection } from './PreviewSection';
import { SectionContent } from './SectionContent';

interface ScheduleSectionsProps {
  vehicle: Vehicle;
  bookings: ListResult<Booking>;
  now: Date;
}

/** Today's bookings on a timeline, and the bookings of later days. */
export function ScheduleSections({ vehicle, bookings, now }: ScheduleSectionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const vehicleId = vehicle.id;
  const today = getDayRange(now);
  const isToday = (booking: Booking): boolean =>
    booking.status === 'active' || hasOverlap(booking, today);

  // A refused booking stays listed until it is corrected or discarded, but takes up no time.
  const refusedBookings = useCurrentBookings().items.filter(
    (booking) =>
      booking.vehicleId === vehicleId &&
      isOpenBooking(booking) &&
      hasStalledCreate(scope, booking.id),
  );
  const listedBookings = [...refusedBookings, ...bookings.items];
  const todayBookings = listedBookings.filter(isToday);
  const laterBookings = listedBookings.filter(
    (booking) => !isToday(booking) && booking.startAt >= today.endAt,
  );
  const bookAction = {
    label: t('fleet.booking.book'),
    onPress: () => navigation.navigate('BookingForm', { vehicleId }),
  };

  return (
    <>
      <SectionHeader
        title={t('fleet.booking.today')}
        action={vehicle.isInMaintenance ? undefined : bookAction}
      />
      <SectionContent query={bookings} hasRows={todayBookings.length > 0}>
        <DayTimeline
          day={now}
          bars={bookings.items
            .filter((booking) => hasOverlap(booking, today))
            .map((booking) => ({
              ...booking,
              color: booking.userId === scope.userId ? 'accent' : 'accentSoft',
            }))}
          caption={todayBookings.length === 0 ? t('fleet.booking.noneToday') : undefined}
        />
        {todayBookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} day={now} />
        ))}
      </SectionContent>
      {laterBookings.length > 0 && (
        <PreviewSection
          title={t('fleet.booking.upcoming')}
          list={{ ...bookings, items: laterBookings }}
          historyParams={{ vehicleId, list: 'bookings' }}
          renderItem={(booking) => <BookingRow key={booking.id} booking={booking} />}
        />
      )}
    </>
  );
}
