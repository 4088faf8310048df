import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  domainParamsSchema,
  idSchema,
  instantSchema,
  searchTextSchema,
} from '../../http/schemas.js';
import { fileNameSchema } from '../files/files.schemas.js';

export const documentParamsSchema = domainParamsSchema.extend({ documentId: idSchema });
export const shareParamsSchema = documentParamsSchema.extend({ teamId: idSchema });

export const documentSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    folderId: z.uuid().nullable(),
    name: z.string(),
    ownerId: z.uuid(),
    currentVersion: z.int(),
    storageKey: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    sharedTeamIds: z.array(z.uuid()),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    permissions: z.object({
      canEdit: z.boolean(),
      canDelete: z.boolean(),
      canAddVersion: z.boolean(),
    }),
  })
  .meta({ id: 'Document' });

export const documentVersionSchema = z
  .object({
    id: z.uuid(),
    documentId: z.uuid(),
    version: z.int(),
    storageKey: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    uploadedBy: z.uuid(),
    createdAt: instantSchema,
  })
  .meta({ id: 'DocumentVersion' });

export const listDocumentsQuerySchema = pageQuerySchema.extend({
  folderId: idSchema
    .optional()
    .meta({ description: 'Without it and without filter, the top level is listed.' }),
  filter: z.enum(['all', 'shared']).optional().meta({
    description:
      "Lists across folders: every readable document, or those shared with the caller's teams.",
  }),
  sort: z.enum(['updated', 'name', 'size']).default('updated'),
  q: searchTextSchema.optional(),
});

export const uploadDocumentSchema = z
  .object({
    id: idSchema
      .optional()
      .meta({ description: 'Unused when the upload adds a version to an existing document.' }),
    folderId: idSchema.nullable().default(null),
    name: fileNameSchema,
    storageKey: idSchema,
  })
  .meta({ id: 'UploadDocumentInput' });

export const updateDocumentSchema = z
  .object({ name: fileNameSchema, folderId: idSchema.nullable() })
  .partial()
  .meta({ id: 'UpdateDocumentInput' });

export type DocumentResponse = z.infer<typeof documentSchema>;
export type ListDocumentsQuery = z.infer<typeof listDocumentsQuerySchema>;
export type UploadDocumentInput = z.infer<typeof uploadDocumentSchema>;
export type UpdateDocumentInput = z.infer<typeof updateDocumentSchema>;
