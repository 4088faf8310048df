import { z } from 'zod';
import { PRESENCES } from '../../database/models/user.js';
import { idSchema, timeZoneSchema } from '../../http/schemas.js';

export const teamStatsQuerySchema = z.object({
  teamId: idSchema.optional().meta({
    description: 'Without it: everyone for an admin, and all of their teams for a manager.',
  }),
  timeZone: timeZoneSchema,
  weekStartsOn: z.coerce
    .number()
    .pipe(z.literal([0, 1, 2, 3, 4, 5, 6]))
    .default(1)
    .meta({ description: '0 is Sunday and 6 is Saturday.' }),
});

const workCountsSchema = z.object({
  openTaskCount: z.int(),
  overdueTaskCount: z.int(),
  completedThisWeekCount: z.int(),
  openTicketCount: z.int(),
});

export const teamStatsSchema = z
  .object({
    viewableTeamIds: z.array(z.uuid()),
    totals: workCountsSchema,
    weeks: z.array(z.object({ startDate: z.iso.date(), completedCount: z.int() })),
    members: z.array(
      workCountsSchema.extend({
        userId: z.uuid(),
        displayName: z.string(),
        presence: z.enum(PRESENCES),
      }),
    ),
  })
  .meta({ id: 'TeamStats' });

export type TeamStatsQuery = z.infer<typeof teamStatsQuerySchema>;
export type TeamStats = z.infer<typeof teamStatsSchema>;
