import { domainScreens } from './domain-screens';
import { fileScreens } from './file-screens';
import { taskScreens } from './task-screens';

export const moduleScreens = (
  <>
    {domainScreens}
    {fileScreens}
    {taskScreens}
  </>
);
