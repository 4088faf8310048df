import { z } from 'zod';
import { COMMENT_PARENT_TYPES } from '../../database/models/comment.js';
import { idSchema, instantSchema, longTextSchema } from '../../http/schemas.js';

export const commentSchema = z
  .object({
    id: z.uuid(),
    parentType: z.enum(COMMENT_PARENT_TYPES),
    parentId: z.uuid(),
    authorId: z.uuid(),
    body: z.string(),
    internal: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Comment' });

export const createCommentSchema = z
  .object({ id: idSchema.optional(), body: longTextSchema.min(1) })
  .meta({ id: 'CreateCommentInput' });

export type CreateCommentInput = z.infer<typeof createCommentSchema>;
