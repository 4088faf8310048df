import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { TicketActivity } from './ticket.js';

export const COMMENT_PARENT_TYPES = ['task', 'ticket', 'process'] as const;
export type CommentParentType = (typeof COMMENT_PARENT_TYPES)[number];

export class Comment extends Model<InferAttributes<Comment>, InferCreationAttributes<Comment>> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  declare parentType: CommentParentType;
  declare parentId: string;
  declare authorId: string;
  declare body: string;
  declare internal: CreationOptional<boolean>;
  /** On a ticket: the author logged what the customer said. */
  declare isFromCustomer: CreationOptional<boolean>;
  /** On a ticket: the change that this entry records. Its `body` is then empty. */
  declare activity: CreationOptional<TicketActivity | null>;
  declare createdAt: CreationOptional<Date>;
}

export type CommentRow = InferAttributes<Comment>;

export function initializeComment(sequelize: Sequelize): void {
  Comment.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      parentType: DataTypes.TEXT,
      parentId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      body: DataTypes.TEXT,
      internal: { type: DataTypes.BOOLEAN, defaultValue: false },
      isFromCustomer: { type: DataTypes.BOOLEAN, defaultValue: false },
      activity: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'comments', updatedAt: false },
  );
}
