import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

/** What a record keeps about a file that it references. */
export interface FileInfo {
  storageKey: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export class StoredFile extends Model<
  InferAttributes<StoredFile>,
  InferCreationAttributes<StoredFile>
> {
  declare storageKey: string;
  declare domainId: string;
  declare uploaderId: string;
  declare name: string;
  declare mime: string;
  declare sizeBytes: number;
  /** When the file was uploaded or last lost a reference. Its retention period starts then. */
  declare lastUsedAt: CreationOptional<Date>;
  declare createdAt: CreationOptional<Date>;
}

export function initializeStoredFile(sequelize: Sequelize): void {
  StoredFile.init(
    {
      storageKey: { type: DataTypes.UUID, primaryKey: true },
      domainId: DataTypes.UUID,
      uploaderId: DataTypes.UUID,
      name: DataTypes.TEXT,
      mime: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      lastUsedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'files', updatedAt: false },
  );
}
