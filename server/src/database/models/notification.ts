import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

/** Each type starts with the kind of record that `recordId` names. */
export const NOTIFICATION_TYPES = [
  'task_assigned',
  'task_commented',
  'ticket_assigned',
  'ticket_commented',
  'event_invited',
  'event_changed',
  'event_cancelled',
  'document_shared',
  'process_waiting',
  'process_step_approved',
  'process_approved',
  'process_rejected',
  'process_cancelled',
  'process_approver_left',
  'process_commented',
  'claim_submitted',
  'claim_approved',
  'claim_rejected',
  'claim_paid',
  'vehicle_booking_changed',
  'vehicle_booking_cancelled',
  'vehicle_trip_ended',
  'vehicle_in_maintenance',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export class Notification extends Model<
  InferAttributes<Notification>,
  InferCreationAttributes<Notification>
> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  /** The recipient. */
  declare userId: string;
  declare actorId: string;
  declare type: NotificationType;
  declare recordId: string;
  /** The record's name when the notification was created. */
  declare title: string;
  declare readAt: CreationOptional<Date | null>;
  declare createdAt: CreationOptional<Date>;
}

export type NotificationRow = InferAttributes<Notification>;

export function initializeNotification(sequelize: Sequelize): void {
  Notification.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      userId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      type: DataTypes.TEXT,
      recordId: DataTypes.UUID,
      title: DataTypes.TEXT,
      readAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'notifications', updatedAt: false },
  );
}
