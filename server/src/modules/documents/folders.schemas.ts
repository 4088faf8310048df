import { z } from 'zod';
import { domainParamsSchema, idSchema, instantSchema, titleSchema } from '../../http/schemas.js';

export const folderParamsSchema = domainParamsSchema.extend({ folderId: idSchema });

export const folderSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    parentId: z.uuid().nullable(),
    name: z.string(),
    teamId: z.uuid().nullable(),
    ownerId: z.uuid(),
    documentCount: z.int(),
    createdAt: instantSchema,
    permissions: z.object({ canEdit: z.boolean(), canDelete: z.boolean() }),
  })
  .meta({ id: 'Folder' });

export const createFolderSchema = z
  .object({
    id: idSchema.optional(),
    name: titleSchema,
    parentId: idSchema.nullable().default(null),
    teamId: idSchema.nullable().default(null),
  })
  .meta({ id: 'CreateFolderInput' });

export const updateFolderSchema = z
  .object({ name: titleSchema, parentId: idSchema.nullable(), teamId: idSchema.nullable() })
  .partial()
  .meta({ id: 'UpdateFolderInput' });

export type FolderResponse = z.infer<typeof folderSchema>;
export type CreateFolderInput = z.infer<typeof createFolderSchema>;
export type UpdateFolderInput = z.infer<typeof updateFolderSchema>;
