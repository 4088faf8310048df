import { calendarScreens } from './calendar-screens';
import { claimScreens } from './claim-screens';
import { documentScreens } from './document-screens';
import { domainScreens } from './domain-screens';
import { fileScreens } from './file-screens';
import { fleetScreens } from './fleet-screens';
import { notificationScreens } from './notification-screens';
import { overviewScreens } from './overview-screens';
import { peopleScreens } from './people-screens';
import { processScreens } from './process-screens';
import { settingsScreens } from './settings-screens';
import { taskScreens } from './task-screens';
import { ticketScreens } from './ticket-screens';

export const moduleScreens = (
  <>
    {calendarScreens}
    {claimScreens}
    {documentScreens}
    {domainScreens}
    {fileScreens}
    {fleetScreens}
    {notificationScreens}
    {overviewScreens}
    {peopleScreens}
    {processScreens}
    {settingsScreens}
    {taskScreens}
    {ticketScreens}
  </>
);
