import { z } from 'zod';
import { instantSchema } from '../../http/schemas.js';
import { claimSchema } from '../claims/claims.schemas.js';
import { processSchema } from '../processes/processes.schemas.js';

const sharedFields = { id: z.uuid(), waitingSince: instantSchema };

export const approvalSchema = z
  .union([
    z.object({ ...sharedFields, type: z.literal('claim'), claim: claimSchema }),
    z.object({ ...sharedFields, type: z.literal('process'), process: processSchema }),
  ])
  .meta({ id: 'Approval' });

export type Approval = z.infer<typeof approvalSchema>;
