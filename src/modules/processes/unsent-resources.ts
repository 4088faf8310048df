import { t } from 'i18next';
import { z } from 'zod';
import type { Action } from '../../components/Button';
import { PROCESS_TILES } from '../../components/processes/process-appearance';
import type { UnsentResources } from '../../components/sync/unsent-resource';
import type { OutboxItem } from '../../offline/outbox-item';

const unsentProcessSchema = z.object({ templateId: z.string() });

function buildEditAction(item: OutboxItem, onPress: () => void): Action | undefined {
  return item.effect === 'create' ? { label: t('common.edit'), onPress } : undefined;
}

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
