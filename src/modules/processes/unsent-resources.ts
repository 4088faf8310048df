import { z } from 'zod';
import { PROCESS_TILES } from '../../components/processes/process-appearance';
import { buildEditAction, type UnsentResources } from '../../components/sync/unsent-resource';

const unsentProcessSchema = z.object({ templateId: z.string() });

export const processUnsentResources: UnsentResources = {
  process: {
    ...PROCESS_TILES.general,
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () => {
        const { templateId } = unsentProcessSchema.parse(item.baseRecord);
        navigation.navigate('ProcessForm', { templateId, unsentProcessId: item.recordId });
      }),
  },
  processTemplate: {
    ...PROCESS_TILES.general,
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () =>
        navigation.navigate('ProcessTemplateForm', { templateId: item.recordId }),
      ),
  },
};
