import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class DocumentVersion extends Model<
  InferAttributes<DocumentVersion>,
  InferCreationAttributes<DocumentVersion>
> {
  declare id: CreationOptional<string>;
  declare documentId: string;
  declare version: number;
  declare storageKey: string;
  declare mime: string;
  declare sizeBytes: number;
  declare uploadedBy: string;
  declare createdAt: CreationOptional<Date>;
}

export type DocumentVersionRow = InferAttributes<DocumentVersion>;

export function initializeDocumentVersion(sequelize: Sequelize): void {
  DocumentVersion.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      documentId: DataTypes.UUID,
      version: DataTypes.INTEGER,
      storageKey: DataTypes.UUID,
      mime: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      uploadedBy: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'document_versions', updatedAt: false },
  );
}
