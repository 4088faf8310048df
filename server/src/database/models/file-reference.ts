import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export type FileRecordType = 'task' | 'document' | 'vehicle_log' | 'claim' | 'user';

export class FileReference extends Model<
  InferAttributes<FileReference>,
  InferCreationAttributes<FileReference>
> {
  declare storageKey: string;
  declare recordType: FileRecordType;
  declare recordId: string;
}

export function initializeFileReference(sequelize: Sequelize): void {
  FileReference.init(
    {
      storageKey: { type: DataTypes.UUID, primaryKey: true },
      recordType: { type: DataTypes.TEXT, primaryKey: true },
      recordId: { type: DataTypes.UUID, primaryKey: true },
    },
    { sequelize, tableName: 'file_references', timestamps: false },
  );
}
