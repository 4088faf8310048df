import type { NotificationType } from '../../database/models/notification.js';
import type { NotificationToggles, RecordType } from './notifications.schemas.js';

interface TypeDefinition {
  recordType: RecordType;
  /** Follows the actor's name in a push message. */
  action: string;
}

interface RecordDefinition {
  /** The path segment in a `worklane://` link. */
  collection: string;
  toggle: keyof NotificationToggles;
}

export const TYPE_DEFINITIONS: Record<NotificationType, TypeDefinition> = {
  task_assigned: { recordType: 'task', action: 'assigned you this task' },
  task_commented: { recordType: 'task', action: 'commented on this task' },
  ticket_assigned: { recordType: 'ticket', action: 'assigned you this ticket' },
  ticket_commented: { recordType: 'ticket', action: 'wrote on this ticket' },
  event_invited: { recordType: 'event', action: 'invited you' },
  event_changed: { recordType: 'event', action: 'changed this event' },
  event_cancelled: { recordType: 'event', action: 'cancelled this event' },
  document_shared: { recordType: 'document', action: 'shared this with your team' },
  process_waiting: { recordType: 'process', action: 'sent this for your approval' },
  process_step_approved: { recordType: 'process', action: 'approved a step' },
  process_approved: { recordType: 'process', action: 'approved this request' },
  process_rejected: { recordType: 'process', action: 'rejected this request' },
  process_cancelled: { recordType: 'process', action: 'cancelled this request' },
  process_approver_left: {
    recordType: 'process',
    action: 'has left, so this needs a new approver',
  },
  process_commented: { recordType: 'process', action: 'commented on this request' },
  claim_submitted: { recordType: 'claim', action: 'submitted this claim' },
  claim_approved: { recordType: 'claim', action: 'approved your claim' },
  claim_rejected: { recordType: 'claim', action: 'rejected your claim' },
  claim_paid: { recordType: 'claim', action: 'marked your claim as paid' },
  vehicle_booking_changed: { recordType: 'vehicle', action: 'changed your booking' },
  vehicle_booking_cancelled: { recordType: 'vehicle', action: 'cancelled your booking' },
  vehicle_trip_ended: { recordType: 'vehicle', action: 'ended your trip' },
  vehicle_in_maintenance: { recordType: 'vehicle', action: 'put this vehicle in maintenance' },
};

export const RECORD_DEFINITIONS: Record<RecordType, RecordDefinition> = {
  task: { collection: 'tasks', toggle: 'tasks' },
  ticket: { collection: 'tickets', toggle: 'tickets' },
  event: { collection: 'events', toggle: 'calendar' },
  document: { collection: 'documents', toggle: 'documents' },
  process: { collection: 'processes', toggle: 'processes' },
  claim: { collection: 'claims', toggle: 'claims' },
  vehicle: { collection: 'vehicles', toggle: 'fleet' },
};
