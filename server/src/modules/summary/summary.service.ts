import { Op } from 'sequelize';
import { ProcessInstance } from '../../database/models/process-instance.js';
import { Vehicle } from '../../database/models/vehicle.js';
import type { CallerMembership } from '../../http/authentication.js';
import { getClaimTotals } from '../claims/claim-lists.service.js';
import { getDomainPermissions } from '../domains/domains.policy.js';
import { findOngoingBookings, getVehicleStatus } from '../fleet/vehicle-availability.js';
import { buildVisibleProcessScope } from '../processes/processes.policy.js';
import { countOverdueTeamTasks } from '../team-stats/team-stats.service.js';
import type { Summary } from './summary.schemas.js';

async function countVehicles(
  domainId: string,
): Promise<Pick<Summary, 'vehicleCount' | 'availableVehicleCount'>> {
  const vehicles = await Vehicle.findAll({ where: { domainId, isArchived: false }, raw: true });
  const ongoingBookings = await findOngoingBookings(vehicles.map((vehicle) => vehicle.id));
  const availableVehicles = vehicles.filter(
    (vehicle) => getVehicleStatus(vehicle, ongoingBookings) === 'available',
  );
  return { vehicleCount: vehicles.length, availableVehicleCount: availableVehicles.length };
}

export async function getSummary(membership: CallerMembership): Promise<Summary> {
  const [runningProcessCount, vehicleCounts, claimTotals, overdueTeamTaskCount] = await Promise.all(
    [
      ProcessInstance.count({
        where: { status: 'running', [Op.and]: buildVisibleProcessScope(membership) },
      }),
      countVehicles(membership.domainId),
      getClaimTotals(membership, 'mine'),
      getDomainPermissions(membership).canViewTeamStats ? countOverdueTeamTasks(membership) : null,
    ],
  );
  return { runningProcessCount, ...vehicleCounts, claimTotals, overdueTeamTaskCount };
}
