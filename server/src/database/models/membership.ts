import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export const ROLES = ['member', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export class Membership extends Model<
  InferAttributes<Membership>,
  InferCreationAttributes<Membership>
> {
  declare domainId: string;
  declare userId: string;
  declare role: Role;
  declare active: CreationOptional<boolean>;
  /** An admin ended the membership, so the invite code does not reactivate it. */
  declare isRemoved: CreationOptional<boolean>;
  /** For an inactive membership: whether the user ended it themselves. */
  declare hasLeft: CreationOptional<boolean>;
  declare joinedAt: CreationOptional<Date>;
}

export type MembershipRow = InferAttributes<Membership>;

export function initializeMembership(sequelize: Sequelize): void {
  Membership.init(
    {
      domainId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      role: DataTypes.TEXT,
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
      isRemoved: { type: DataTypes.BOOLEAN, defaultValue: false },
      hasLeft: { type: DataTypes.BOOLEAN, defaultValue: false },
      joinedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'memberships', timestamps: false },
  );
}
