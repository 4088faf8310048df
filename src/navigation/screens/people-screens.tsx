import { PeopleScreen } from '../../modules/people/PeopleScreen';
import { PersonDetailScreen } from '../../modules/people/PersonDetailScreen';
import { Stack } from '../stack';

export const peopleScreens = (
  <>
    <Stack.Screen name="People" component={PeopleScreen} />
    <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
  </>
);
