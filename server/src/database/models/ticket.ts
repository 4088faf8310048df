import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export const TICKET_CHANNELS = ['phone', 'walk_in', 'email', 'other'] as const;
export type TicketChannel = (typeof TICKET_CHANNELS)[number];

export const TICKET_STATUSES = ['new', 'open', 'waiting', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** Selects the tickets that still need work. It is the predicate of the `tickets_open*` indexes. */
export const OPEN_TICKET_CONDITION: { status: TicketStatus[] } = {
  status: ['new', 'open', 'waiting'],
};

/** A change that a ticket's thread records. The entry's author is the person who caused it. */
export type TicketActivity =
  | { kind: 'status_changed'; status: TicketStatus }
  | { kind: 'assignee_changed'; assigneeId: string | null }
  | { kind: 'assignee_left' }
  | { kind: 'task_completion_changed'; title: string; isCompleted: boolean };

export class Ticket extends Model<InferAttributes<Ticket>, InferCreationAttributes<Ticket>> {
  declare id: CreationOptional<string>;
  declare domainId: string;
  /** Counted per domain, from 1. */
  declare number: number;
  declare customerName: string;
  declare customerContact: CreationOptional<string | null>;
  declare subject: string;
  declare channel: TicketChannel;
  declare status: TicketStatus;
  declare assigneeId: CreationOptional<string | null>;
  declare creatorId: string;
  declare statusChangedAt: Date;
  /** Set while the ticket is resolved, and kept if it is then closed. */
  declare resolvedAt: CreationOptional<Date | null>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
}

export type TicketRow = InferAttributes<Ticket>;

export function initializeTicket(sequelize: Sequelize): void {
  Ticket.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      domainId: DataTypes.UUID,
      number: DataTypes.INTEGER,
      customerName: DataTypes.TEXT,
      customerContact: DataTypes.TEXT,
      subject: DataTypes.TEXT,
      channel: DataTypes.TEXT,
      status: DataTypes.TEXT,
      assigneeId: DataTypes.UUID,
      creatorId: DataTypes.UUID,
      statusChangedAt: DataTypes.DATE,
      resolvedAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'tickets' },
  );
}
