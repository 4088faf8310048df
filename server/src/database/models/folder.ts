import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Folder extends Model<InferAttributes<Folder>, InferCreationAttributes<Folder>> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  /** Null at the top level. */
  declare parentId: string | null;
  declare name: string;
  /** The team that this folder, and everything below it, is restricted to. */
  declare teamId: string | null;
  declare ownerId: string;
  /** The folders above this one, from the top level down. */
  declare ancestorIds: string[];
  /** The `teamId` of this folder and of each ancestor. A member must be in all of these teams. */
  declare requiredTeamIds: string[];
  /** The number of documents directly in this folder. */
  declare documentCount: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
}

export type FolderRow = InferAttributes<Folder>;

export function initializeFolder(sequelize: Sequelize): void {
  Folder.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      parentId: DataTypes.UUID,
      name: DataTypes.TEXT,
      teamId: DataTypes.UUID,
      ownerId: DataTypes.UUID,
      ancestorIds: DataTypes.ARRAY(DataTypes.UUID),
      requiredTeamIds: DataTypes.ARRAY(DataTypes.UUID),
      documentCount: DataTypes.INTEGER,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'folders', updatedAt: false },
  );
}
