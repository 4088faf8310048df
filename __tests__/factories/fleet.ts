/** A range between two local times (HH:mm) of the tests' current day. */
export function buildTimeRange(startTime, endTime) {
  return {
    startAt: new Date(`2027-01-14T${startTime}`).toISOString(),
    endAt: new Date(`2027-01-14T${endTime}`).toISOString(),
  };
}

export function buildVehicle(fields) {
  return {
    id: 'vehicle-1',
    domainId: 'norfield',
    plate: 'NF-204-KT',
    model: 'Ford Transit',
    status: 'available',
    odometerKm: 10_000,
    isInMaintenance: false,
    isArchived: false,
    updatedAt: '2027-01-10T08:00:00.000Z',
    permissions: { canEdit: false },
    ...fields,
  };
}

export function buildBooking(fields) {
  return {
    id: 'booking-1',
    domainId: 'norfield',
    vehicleId: 'vehicle-1',
    vehiclePlate: 'NF-204-KT',
    userId: 'maya',
    ...buildTimeRange('09:00', '12:00'),
    status: 'reserved',
    odometerOut: null,
    odometerIn: null,
    distanceKm: null,
    tripStartedAt: null,
    tripEndedAt: null,
    permissions: { canStart: true, canEdit: true },
    ...fields,
  };
}

export function buildActiveTrip(fields) {
  return buildBooking({
    status: 'active',
    odometerOut: 10_000,
    tripStartedAt: '2027-01-14T08:02:00.000Z',
    ...fields,
  });
}

export function buildFuelLog() {
  return {
    id: 'log-1',
    vehicleId: 'vehicle-1',
    type: 'fuel',
    date: '2027-01-11',
    amount: '71.20',
    currency: 'EUR',
    litres: '41.75',
    odometerKm: 9800,
    receipt: null,
    createdAt: '2027-01-11T08:00:00.000Z',
  };
}
