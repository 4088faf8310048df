import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Domain extends Model<InferAttributes<Domain>, InferCreationAttributes<Domain>> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare inviteCode: string;
  declare defaultCurrency: string;
  declare createdAt: CreationOptional<Date>;
}

export type DomainRow = InferAttributes<Domain>;

export function initializeDomain(sequelize: Sequelize): void {
  Domain.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      name: DataTypes.TEXT,
      inviteCode: DataTypes.TEXT,
      defaultCurrency: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'domains', updatedAt: false },
  );
}
