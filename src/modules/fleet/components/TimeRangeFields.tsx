import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeRange } from '../../../api/fleet/booking-writes';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { DateRow } from '../../../components/lists/DateRow';
import { Notice } from '../../../components/Notice';
import { formatDay, formatTimeRange } from '../../../i18n/format-dates';
import { findFreeTimeRange, getDayRange, hasOverlap, moveTimeRange } from '../schedule';
import type { Availability } from '../useAvailability';
import { BookingRow } from './BookingRow';
import { DayTimeline, type TimelineBar } from './DayTimeline';
import { SectionContent } from './SectionContent';

interface TimeRangeFieldsProps {
  range: TimeRange;
  availability: Availability;
  isStartFixed: boolean;
  /** The server's refusal, which the form shows itself. The same message is not repeated here. */
  submitError: string | undefined;
  onChange: (range: TimeRange) => void;
}

/** A booking's times, checked as they are picked, above the taken times of the chosen day. */
export function TimeRangeFields({
  range,
  availability,
  isStartFixed,
  submitError,
  onChange,
}: TimeRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { otherBookings, timeRangeSchema } = availability;
  const error = timeRangeSchema.safeParse(range).error?.issues[0]?.message;
  const isOrdered = range.endAt > range.startAt;
  const freeRange = findFreeTimeRange(range, otherBookings.items);

  const day = new Date(range.startAt);
  const dayBookings = otherBookings.items.filter((booking) =>
    hasOverlap(booking, getDayRange(day)),
  );
  const takenBars = dayBookings.map((booking): TimelineBar => ({
    ...booking,
    color: 'accentSoft',
  }));
  const selectedBar: TimelineBar = {
    ...range,
    id: 'selection',
    color: error ? 'dangerIndicator' : 'accent',
  };

  function handleStartChange(start: Date): void {
    const startAt = start.toISOString();
    onChange(isOrdered ? moveTimeRange(range, startAt) : { ...range, startAt });
  }

  return (
    <>
      <Field error={error === submitError ? undefined : error}>
        <Card>
          {!isStartFixed && (
            <DateRow
              mode="datetime"
              label={t('fleet.booking.from')}
              value={day}
              onChange={handleStartChange}
            />
          )}
          <DateRow
            mode="datetime"
            label={t('fleet.booking.until')}
            value={new Date(range.endAt)}
            isInvalid={!isOrdered}
            onChange={(end) => onChange({ ...range, endAt: end.toISOString() })}
          />
        </Card>
      </Field>
      {error !== undefined && isOrdered && !isStartFixed && (
        <Notice
          tone="accent"
          icon="time"
          message={t('fleet.booking.nextFree', {
            range: formatTimeRange(freeRange.startAt, freeRange.endAt),
          })}
          action={{ label: t('fleet.booking.useTime'), onPress: () => onChange(freeRange) }}
        />
      )}
      <Field label={t('fleet.booking.takenTimes', { day: formatDay(day) })}>
        <SectionContent query={otherBookings} hasRows={dayBookings.length > 0}>
          <DayTimeline
            day={day}
            bars={isOrdered ? [...takenBars, selectedBar] : takenBars}
            caption={dayBookings.length === 0 ? t('fleet.booking.noTakenTimes') : undefined}
          />
          {dayBookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} day={day} isReadOnly />
          ))}
        </SectionContent>
      </Field>
    </>
  );
}
