import { z } from 'zod';
import { dateSchema, timeZoneSchema } from '../../http/schemas.js';

export const exportQuerySchema = z
  .object({
    from: dateSchema,
    to: dateSchema.meta({ description: 'The last date, inclusive.' }),
    timeZone: timeZoneSchema,
    decimalSeparator: z.enum(['.', ',']).default('.').meta({
      description: 'With a comma, cells are separated by semicolons, as Excel then expects.',
    }),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'to must not be before from' });

export type ExportQuery = z.infer<typeof exportQuerySchema>;
