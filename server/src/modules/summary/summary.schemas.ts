import { z } from 'zod';
import { claimTotalsSchema } from '../claims/claims.schemas.js';

export const summarySchema = z
  .object({
    runningProcessCount: z.int(),
    vehicleCount: z.int(),
    availableVehicleCount: z.int(),
    claimTotals: claimTotalsSchema,
    overdueTeamTaskCount: z
      .int()
      .nullable()
      .meta({ description: 'Null unless the caller can view team statistics.' }),
  })
  .meta({ id: 'Summary' });

export type Summary = z.infer<typeof summarySchema>;
