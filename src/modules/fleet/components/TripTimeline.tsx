import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import { Timeline } from '../../../components/Timeline';
import { formatDayAndTime } from '../../../i18n/format-dates';
import { joinCaption } from '../../../utils/text';
import { formatKilometres } from '../fleet-appearance';

function formatTripEvent(instant: string, odometerKm: number | null): string {
  return joinCaption(
    formatDayAndTime(instant),
    odometerKm !== null && formatKilometres(odometerKm),
  );
}

/** When a trip really started and ended, and at which readings. */
export function TripTimeline({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { tripStartedAt, tripEndedAt, odometerOut, odometerIn } = booking;
  if (!tripStartedAt) {
    return null;
  }
  return (
    <Timeline
      entries={[
        {
          key: 'start',
          state: 'done',
          title: t('fleet.trip.started'),
          caption: formatTripEvent(tripStartedAt, odometerOut),
        },
        tripEndedAt
          ? {
              key: 'end',
              state: 'done',
              title: t('fleet.trip.ended'),
              caption: formatTripEvent(tripEndedAt, odometerIn),
            }
          : { key: 'end', state: 'current', title: t('fleet.trip.underWay') },
      ]}
    />
  );
}
