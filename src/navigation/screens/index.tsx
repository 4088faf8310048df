import { claimScreens } from './claim-screens';
import { domainScreens } from './domain-screens';
import { fileScreens } from './file-screens';
import { taskScreens } from './task-screens';

export const moduleScreens = (
  <>
    {claimScreens}
    {domainScreens}
    {fileScreens}
    {taskScreens}
  </>
);
