import type { Sequelize } from 'sequelize';
import { initializeBooking } from './booking.js';
import { initializeCalendarEvent } from './calendar-event.js';
import { initializeComment } from './comment.js';
import { initializeDomain } from './domain.js';
import { initializeEventAttendee } from './event-attendee.js';
import { initializeFileReference } from './file-reference.js';
import { initializeMembership } from './membership.js';
import { initializeNotification } from './notification.js';
import { initializeSession } from './session.js';
import { initializeStoredFile } from './stored-file.js';
import { initializeTask } from './task.js';
import { initializeTeam } from './team.js';
import { initializeUser } from './user.js';
import { initializeVehicleLog } from './vehicle-log.js';
import { initializeVehicle } from './vehicle.js';

export function initializeModels(sequelize: Sequelize): void {
  initializeBooking(sequelize);
  initializeCalendarEvent(sequelize);
  initializeComment(sequelize);
  initializeDomain(sequelize);
  initializeEventAttendee(sequelize);
  initializeFileReference(sequelize);
  initializeMembership(sequelize);
  initializeNotification(sequelize);
  initializeSession(sequelize);
  initializeStoredFile(sequelize);
  initializeTask(sequelize);
  initializeTeam(sequelize);
  initializeUser(sequelize);
  initializeVehicleLog(sequelize);
  initializeVehicle(sequelize);
}
