import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { FileInfo } from './stored-file.js';

export const CLAIM_CATEGORIES = [
  'travel',
  'fuel',
  'meals',
  'lodging',
  'supplies',
  'other',
] as const;
export type ClaimCategory = (typeof CLAIM_CATEGORIES)[number];

export const CLAIM_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'paid'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

/** A submission that the owner withdrew. Both values are ISO instants. */
interface Withdrawal {
  submittedAt: string;
  withdrawnAt: string;
}

export class Claim extends Model<InferAttributes<Claim>, InferCreationAttributes<Claim>> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  /** The owner. */
  declare userId: string;
  /** The calendar date of the expense, YYYY-MM-DD. */
  declare date: string;
  declare category: ClaimCategory;
  /** A decimal string. */
  declare amount: string;
  declare currency: string;
  declare description: string;
  declare receipts: CreationOptional<FileInfo[]>;
  declare bookingId: CreationOptional<string | null>;
  declare status: ClaimStatus;
  declare withdrawals: CreationOptional<Withdrawal[]>;
  declare submittedAt: CreationOptional<Date | null>;
  declare reviewerId: CreationOptional<string | null>;
  declare reviewNote: CreationOptional<string | null>;
  declare reviewedAt: CreationOptional<Date | null>;
  declare paidBy: CreationOptional<string | null>;
  declare paidAt: CreationOptional<Date | null>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export type ClaimRow = InferAttributes<Claim>;

export function initializeClaim(sequelize: Sequelize): void {
  Claim.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      userId: DataTypes.UUID,
      date: DataTypes.DATEONLY,
      category: DataTypes.TEXT,
      amount: DataTypes.DECIMAL(10, 2),
      currency: DataTypes.CHAR(3),
      description: DataTypes.TEXT,
      receipts: DataTypes.JSONB,
      bookingId: DataTypes.UUID,
      status: DataTypes.TEXT,
      withdrawals: DataTypes.JSONB,
      submittedAt: DataTypes.DATE,
      reviewerId: DataTypes.UUID,
      reviewNote: DataTypes.TEXT,
      reviewedAt: DataTypes.DATE,
      paidBy: DataTypes.UUID,
      paidAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'claims' },
  );
}
