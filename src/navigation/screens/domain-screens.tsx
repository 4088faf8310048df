import { AdministrationScreen } from '../../modules/domains/AdministrationScreen';
import { DomainsScreen } from '../../modules/domains/DomainsScreen';
import { ManageMembersScreen } from '../../modules/domains/ManageMembersScreen';
import { ManageTeamsScreen } from '../../modules/domains/ManageTeamsScreen';
import { restrictToAdmins } from '../../modules/domains/restrict-to-admins';
import { TeamFormScreen } from '../../modules/domains/TeamFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const domainScreens = (
  <>
    <Stack.Screen name="Domains" component={DomainsScreen} />
    <Stack.Screen name="Administration" component={restrictToAdmins(AdministrationScreen)} />
    <Stack.Screen name="ManageMembers" component={restrictToAdmins(ManageMembersScreen)} />
    <Stack.Screen name="ManageTeams" component={restrictToAdmins(ManageTeamsScreen)} />
    <Stack.Screen
      name="TeamForm"
      component={restrictToAdmins(TeamFormScreen)}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
