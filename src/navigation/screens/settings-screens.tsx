import { ChangePasswordScreen } from '../../modules/settings/ChangePasswordScreen';
import { SettingsScreen } from '../../modules/settings/SettingsScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen
      name="ChangePassword"
      component={ChangePasswordScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
