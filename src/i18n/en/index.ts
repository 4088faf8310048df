import { administration } from './administration';
import { approvals } from './approvals';
import { auth } from './auth';
import { calendar, eventOperations } from './calendar';
import { claimOperations, claims } from './claims';
import { commentOperations, comments } from './comments';
import { common } from './common';
import { decisions } from './decisions';
import { documentOperations, documents, folders } from './documents';
import { domains } from './domains';
import { errors } from './errors';
import { csvExport } from './exports';
import { files } from './files';
import { fleet, fleetOperations } from './fleet';
import { more } from './more';
import { notificationOperations, notifications } from './notifications';
import { people } from './people';
import { processPresets, processTemplateOperations, processTemplates } from './process-templates';
import { processOperations, processes } from './processes';
import { search } from './search';
import { profileOperations, settings } from './settings';
import { sync } from './sync';
import { taskOperations, tasks } from './tasks';
import { team } from './team';
import { ticketOperations, tickets } from './tickets';

const operations = {
  ...eventOperations,
  ...claimOperations,
  ...commentOperations,
  ...documentOperations,
  ...fleetOperations,
  ...notificationOperations,
  ...processTemplateOperations,
  ...processOperations,
  ...profileOperations,
  ...taskOperations,
  ...ticketOperations,
};

export type OperationName = keyof typeof operations;

export const en = {
  administration,
  approvals,
  auth,
  calendar,
  claims,
  comments,
  common,
  csvExport,
  decisions,
  documents,
  domains,
  errors,
  files,
  fleet,
  folders,
  more,
  notifications,
  operations,
  people,
  processPresets,
  processTemplates,
  processes,
  search,
  settings,
  sync,
  tasks,
  team,
  tickets,
};
