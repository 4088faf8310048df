import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyTrips } from '../../../api/fleet/booking-queries';
import { IconTile } from '../../../components/IconTile';
import type { Option } from '../../../components/sheets/OptionList';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { formatDayAndTime } from '../../../i18n/format-dates';
import { formatTrip } from '../format-trip';

interface TripSheetProps {
  value: string | null;
  onChange: (bookingId: string | null) => void;
  onClose: () => void;
}

export function TripSheet(props: TripSheetProps): ReactElement {
  const { t } = useTranslation();
  const trips = useMyTrips().items;
  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('claims.trip.none'),
      description: trips.length === 0 ? t('claims.trip.noneHint') : undefined,
      leading: <IconTile icon="remove" tone="neutral" />,
    },
    ...trips.map((trip) => ({
      value: trip.id,
      label: formatTrip(trip),
      description: formatDayAndTime(trip.tripStartedAt ?? trip.startAt),
      leading: <IconTile icon="car" tone="success" />,
    })),
  ];
  return <OptionSheet {...props} title={t('claims.fields.trip')} options={options} />;
}
