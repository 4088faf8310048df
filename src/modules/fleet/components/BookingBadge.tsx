import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import { useDomainScope, type DomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { Badge } from '../../../components/Badge';
import type { Synced } from '../../../offline/pending-overlay';
import type { Tone } from '../../../theme';
import { isAwaitingConfirmation } from '../schedule';

type DisplayedStatus = Booking['status'] | 'unconfirmed' | 'refused';

const STATUS_TONES: Record<DisplayedStatus, Tone> = {
  reserved: 'neutral',
  active: 'info',
  finished: 'success',
  cancelled: 'danger',
  unconfirmed: 'warning',
  refused: 'danger',
};

function getDisplayedStatus(scope: DomainScope, booking: Synced<Booking>): DisplayedStatus {
  if (hasStalledCreate(scope, booking.id)) {
    return 'refused';
  }
  return isAwaitingConfirmation(booking) ? 'unconfirmed' : booking.status;
}

export function BookingBadge({ booking }: { booking: Synced<Booking> }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayedStatus(useDomainScope(), booking);
  return <Badge label={t(`fleet.booking.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
