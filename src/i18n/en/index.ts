import { auth } from './auth';
import { claimOperations, claims } from './claims';
import { commentOperations, comments } from './comments';
import { common } from './common';
import { domains } from './domains';
import { errors } from './errors';
import { files } from './files';
import { fleet, fleetOperations } from './fleet';
import { more } from './more';
import { sync } from './sync';
import { taskOperations, tasks } from './tasks';
import { ticketOperations, tickets } from './tickets';

const operations = {
  ...claimOperations,
  ...commentOperations,
  ...fleetOperations,
  ...taskOperations,
  ...ticketOperations,
};

export type OperationName = keyof typeof operations;

export const en = {
  auth,
  claims,
  comments,
  common,
  domains,
  errors,
  files,
  fleet,
  more,
  operations,
  sync,
  tasks,
  tickets,
};
