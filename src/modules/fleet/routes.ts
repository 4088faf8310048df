export type FleetRoutes = {
  Fleet: undefined;
  VehicleDetail: { vehicleId: string };
};
