import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export const PRESENCES = ['available', 'busy', 'away', 'off'] as const;
export type Presence = (typeof PRESENCES)[number];

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  /** Trimmed and lower-case. */
  declare email: string;
  declare displayName: string;
  declare passwordHash: string;
  declare photoKey: CreationOptional<string | null>;
  declare presence: CreationOptional<Presence>;
  declare disabledAt: CreationOptional<Date | null>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export function initializeUser(sequelize: Sequelize): void {
  User.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      photoKey: DataTypes.TEXT,
      presence: { type: DataTypes.TEXT, defaultValue: 'available' },
      disabledAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'users' },
  );
}
