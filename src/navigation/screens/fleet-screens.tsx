import { BookingDetailScreen } from '../../modules/fleet/BookingDetailScreen';
import { BookingFormScreen } from '../../modules/fleet/BookingFormScreen';
import { DriveNowScreen } from '../../modules/fleet/DriveNowScreen';
import { FleetScreen } from '../../modules/fleet/FleetScreen';
import { TripEndScreen } from '../../modules/fleet/TripEndScreen';
import { TripStartScreen } from '../../modules/fleet/TripStartScreen';
import { VehicleDetailScreen } from '../../modules/fleet/VehicleDetailScreen';
import { VehicleFormScreen } from '../../modules/fleet/VehicleFormScreen';
import { VehicleHistoryScreen } from '../../modules/fleet/VehicleHistoryScreen';
import { VehicleLogDetailScreen } from '../../modules/fleet/VehicleLogDetailScreen';
import { VehicleLogFormScreen } from '../../modules/fleet/VehicleLogFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const fleetScreens = (
  <>
    <Stack.Screen name="Fleet" component={FleetScreen} />
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleHistory" component={VehicleHistoryScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="VehicleLogDetail" component={VehicleLogDetailScreen} />
    <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="BookingForm" component={BookingFormScreen} />
      <Stack.Screen name="DriveNow" component={DriveNowScreen} />
      <Stack.Screen name="TripStart" component={TripStartScreen} />
      <Stack.Screen name="TripEnd" component={TripEndScreen} />
      <Stack.Screen name="VehicleLogForm" component={VehicleLogFormScreen} />
    </Stack.Group>
  </>
);
