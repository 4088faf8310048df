import { DomainsScreen } from '../../modules/domains/DomainsScreen';
import { Stack } from '../stack';

export const domainScreens = <Stack.Screen name="Domains" component={DomainsScreen} />;
