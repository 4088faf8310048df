import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';

export const ATTENDEE_RESPONSES = ['pending', 'accepted', 'declined'] as const;
export type AttendeeResponse = (typeof ATTENDEE_RESPONSES)[number];

export class EventAttendee extends Model<InferAttributes<EventAttendee>> {
  declare eventId: string;
  declare userId: string;
  declare response: AttendeeResponse;
}

export type AttendeeRow = InferAttributes<EventAttendee>;

export function initializeEventAttendee(sequelize: Sequelize): void {
  EventAttendee.init(
    {
      eventId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      response: DataTypes.TEXT,
    },
    { sequelize, tableName: 'event_attendees', timestamps: false },
  );
}
