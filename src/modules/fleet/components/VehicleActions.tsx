import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../../api/fleet/booking-queries';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { useDomainScope } from '../../../api/scope';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { findNextBooking, isTripActionDue } from '../schedule';
import { TripButton } from './TripButton';

interface VehicleActionsProps {
  vehicle: Vehicle;
  bookings: Booking[];
  now: Date;
}

/** The user's likely next step with a vehicle: their trip if it is due, otherwise a new booking. */
export function VehicleActions({ vehicle, bookings, now }: VehicleActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useDomainScope();
  const ownBooking = findNextBooking(
    bookings.filter((booking) => booking.userId === userId),
    now,
  );
  if (ownBooking && isTripActionDue(ownBooking, vehicle, now)) {
    return <TripButton booking={ownBooking} />;
  }

  const isAvailable = vehicle.status === 'available';
  return (
    <ButtonRow>
      <Button
        variant={isAvailable ? 'secondary' : 'primary'}
        label={t('fleet.booking.bookVehicle')}
        isDisabled={vehicle.isInMaintenance}
        onPress={() => navigation.navigate('BookingForm', { vehicleId: vehicle.id })}
      />
      {isAvailable && (
        <Button
          label={t('fleet.trip.driveNow')}
          onPress={() => navigation.navigate('DriveNow', { vehicleId: vehicle.id })}
        />
      )}
    </ButtonRow>
  );
}
