import { ApprovalsScreen } from '../../modules/approvals/ApprovalsScreen';
import { ExportScreen } from '../../modules/exports/ExportScreen';
import { SearchScreen } from '../../modules/search/SearchScreen';
import { TeamScreen } from '../../modules/team/TeamScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const overviewScreens = (
  <>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Approvals" component={ApprovalsScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="Export" component={ExportScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
