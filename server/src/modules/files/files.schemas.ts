import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

export const fileNameSchema = createTextSchema(LIMITS.fileNameLength).min(1);

export const fileParamsSchema = z.object({ storageKey: idSchema });

export const uploadFieldsSchema = z.object({ domainId: idSchema, name: fileNameSchema });

export const fileInfoSchema = z
  .object({ storageKey: z.string(), name: z.string(), mime: z.string(), sizeBytes: z.int() })
  .meta({ id: 'FileInfo' });
