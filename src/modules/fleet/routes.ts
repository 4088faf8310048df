export type FleetRoutes = {
  Fleet: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleHistory: { vehicleId: string; list: 'bookings' | 'trips' | 'logs' };
  /** Edits `vehicleId`, or adds a vehicle. */
  VehicleForm: { vehicleId?: string };
  BookingDetail: { bookingId: string };
  /** Changes the times of `bookingId`, or books the vehicle. */
  BookingForm: { vehicleId: string; bookingId?: string };
  /** Books the vehicle from now on and starts the trip. */
  DriveNow: { vehicleId: string };
  TripStart: { bookingId: string };
  TripEnd: { bookingId: string };
  VehicleLogDetail: { vehicleId: string; logId: string };
  /** Edits `logId`, or adds a log to the vehicle. */
  VehicleLogForm: { vehicleId: string; logId?: string };
};
