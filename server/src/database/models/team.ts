import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Team extends Model<InferAttributes<Team>, InferCreationAttributes<Team>> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  declare name: string;
  declare managerIds: string[];
  declare memberIds: string[];
  declare createdAt: CreationOptional<Date>;
}

export type TeamRow = InferAttributes<Team>;

export function initializeTeam(sequelize: Sequelize): void {
  Team.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      name: DataTypes.TEXT,
      managerIds: DataTypes.ARRAY(DataTypes.UUID),
      memberIds: DataTypes.ARRAY(DataTypes.UUID),
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'teams', updatedAt: false },
  );
}
