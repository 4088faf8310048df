import { ClaimDetailScreen } from '../../modules/claims/ClaimDetailScreen';
import { ClaimFormScreen } from '../../modules/claims/ClaimFormScreen';
import { ClaimsScreen } from '../../modules/claims/ClaimsScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const claimScreens = (
  <>
    <Stack.Screen name="Claims" component={ClaimsScreen} />
    <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
    <Stack.Screen name="ClaimForm" component={ClaimFormScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
