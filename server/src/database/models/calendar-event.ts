import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class CalendarEvent extends Model<
  InferAttributes<CalendarEvent>,
  InferCreationAttributes<CalendarEvent>
> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  declare teamId: CreationOptional<string | null>;
  declare title: string;
  declare startAt: Date;
  declare endAt: Date;
  declare allDay: CreationOptional<boolean>;
  /** The first day of an all-day event; null for a timed event. */
  declare startDate: CreationOptional<string | null>;
  /** The last day of an all-day event, inclusive; null for a timed event. */
  declare endDate: CreationOptional<string | null>;
  declare location: CreationOptional<string | null>;
  declare reminderMin: CreationOptional<number | null>;
  declare creatorId: string;
  declare ticketId: CreationOptional<string | null>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export type EventRow = InferAttributes<CalendarEvent>;

export function initializeCalendarEvent(sequelize: Sequelize): void {
  CalendarEvent.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      teamId: DataTypes.UUID,
      title: DataTypes.TEXT,
      startAt: DataTypes.DATE,
      endAt: DataTypes.DATE,
      allDay: DataTypes.BOOLEAN,
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
      location: DataTypes.TEXT,
      reminderMin: DataTypes.INTEGER,
      creatorId: DataTypes.UUID,
      ticketId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'events' },
  );
}
