import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { FileInfo } from './stored-file.js';

export const VEHICLE_LOG_TYPES = ['fuel', 'maintenance'] as const;

export class VehicleLog extends Model<
  InferAttributes<VehicleLog>,
  InferCreationAttributes<VehicleLog>
> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  declare vehicleId: string;
  declare authorId: string;
  declare type: (typeof VEHICLE_LOG_TYPES)[number];
  declare date: string;
  declare amount: string;
  declare currency: string;
  declare litres: CreationOptional<string | null>;
  declare odometerKm: number;
  declare note: CreationOptional<string | null>;
  declare receipt: FileInfo | null;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export type VehicleLogRow = InferAttributes<VehicleLog>;

export function initializeVehicleLog(sequelize: Sequelize): void {
  VehicleLog.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      vehicleId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      type: DataTypes.TEXT,
      date: DataTypes.DATEONLY,
      amount: DataTypes.DECIMAL,
      currency: DataTypes.TEXT,
      litres: DataTypes.DECIMAL,
      odometerKm: DataTypes.INTEGER,
      note: DataTypes.TEXT,
      receipt: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'vehicle_logs' },
  );
}
