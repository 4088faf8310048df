import { ProcessDetailScreen } from '../../modules/processes/ProcessDetailScreen';
import { ProcessesScreen } from '../../modules/processes/ProcessesScreen';
import { ProcessFormScreen } from '../../modules/processes/ProcessFormScreen';
import { TemplateFormScreen } from '../../modules/processes/TemplateFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const processScreens = (
  <>
    <Stack.Screen name="Processes" component={ProcessesScreen} />
    <Stack.Screen name="ProcessDetail" component={ProcessDetailScreen} />
    <Stack.Screen name="ProcessForm" component={ProcessFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen
      name="ProcessTemplateForm"
      component={TemplateFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
