import type { Sequelize } from 'sequelize';
import { initializeComment } from './comment.js';
import { initializeDomain } from './domain.js';
import { initializeMembership } from './membership.js';
import { initializeSession } from './session.js';
import { initializeTask } from './task.js';
import { initializeTeam } from './team.js';
import { initializeUser } from './user.js';

export function initializeModels(sequelize: Sequelize): void {
  initializeUser(sequelize);
  initializeSession(sequelize);
  initializeDomain(sequelize);
  initializeMembership(sequelize);
  initializeTeam(sequelize);
  initializeTask(sequelize);
  initializeComment(sequelize);
}
