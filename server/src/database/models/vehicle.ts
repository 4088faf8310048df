import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Vehicle extends Model<InferAttributes<Vehicle>, InferCreationAttributes<Vehicle>> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  declare plate: string;
  declare model: string;
  declare odometerKm: number;
  declare isInMaintenance: CreationOptional<boolean>;
  declare isArchived: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export type VehicleRow = InferAttributes<Vehicle>;

export function initializeVehicle(sequelize: Sequelize): void {
  Vehicle.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      plate: DataTypes.TEXT,
      model: DataTypes.TEXT,
      odometerKm: DataTypes.INTEGER,
      isInMaintenance: { type: DataTypes.BOOLEAN, defaultValue: false },
      isArchived: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'vehicles' },
  );
}
