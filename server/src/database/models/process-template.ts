import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Role } from './membership.js';

export const PROCESS_ICONS = [
  'general',
  'leave',
  'purchase',
  'travel',
  'access',
  'document',
] as const;
export type ProcessIcon = (typeof PROCESS_ICONS)[number];

export const FIELD_TYPES = ['text', 'multiline', 'number', 'date', 'choice', 'boolean'] as const;

export interface ProcessField {
  key: string;
  label: string;
  type: (typeof FIELD_TYPES)[number];
  required: boolean;
  /** The possible answers of a `choice` field; empty for every other type. */
  options: string[];
}

export interface ProcessStep {
  /** The step's position, from 1. */
  order: number;
  name: string;
  approverRole: Role;
  /** Takes precedence over `approverRole`. */
  approverId: string | null;
}

export class ProcessTemplate extends Model<
  InferAttributes<ProcessTemplate>,
  InferCreationAttributes<ProcessTemplate>
> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  declare name: string;
  declare description: CreationOptional<string | null>;
  declare icon: ProcessIcon;
  declare fields: ProcessField[];
  declare steps: ProcessStep[];
  declare isArchived: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export type ProcessTemplateRow = InferAttributes<ProcessTemplate>;

export function initializeProcessTemplate(sequelize: Sequelize): void {
  ProcessTemplate.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      name: DataTypes.TEXT,
      description: DataTypes.TEXT,
      icon: DataTypes.TEXT,
      fields: DataTypes.JSONB,
      steps: DataTypes.JSONB,
      isArchived: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'process_templates' },
  );
}
