import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcessTemplate } from '../../../api/processes/template-queries';
import { buildTemplateArchive } from '../../../api/processes/template-writes';
import { IconCaption } from '../../../components/IconCaption';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { PROCESS_TILES } from '../../../components/processes/process-appearance';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { showUndoToast } from '../../../hooks/toast';
import { useWrites } from '../../../hooks/useWrites';
import type { Synced } from '../../../offline/pending-overlay';
import { hasApproverLeft } from '../process-steps';

export function TemplateRow({ template }: { template: Synced<ProcessTemplate> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const { queueAction } = useWrites();
  const { id: templateId, name, steps, isArchived, permissions, syncState } = template;
  const { icon, tone } = PROCESS_TILES[template.icon];

  function handleStart(): void {
    navigation.navigate('ProcessForm', { templateId });
  }

  function handleEdit(): void {
    navigation.navigate('ProcessTemplateForm', { templateId });
  }

  async function handleRestore(): Promise<void> {
    await queueAction(buildTemplateArchive(template, false), t('processTemplates.toasts.restored'));
  }

  async function handleArchive(): Promise<void> {
    if (await queueAction(buildTemplateArchive(template, true))) {
      showUndoToast(t('processTemplates.toasts.archived'), handleRestore);
    }
  }

  const actions: SheetAction[] = [
    { icon: 'pencil-outline', label: t('common.edit'), onPress: handleEdit },
    isArchived
      ? { icon: 'arrow-undo-outline', label: t('processTemplates.restore'), onPress: handleRestore }
      : { icon: 'archive-outline', label: t('processTemplates.archive'), onPress: handleArchive },
  ];
  return (
    <ListRow
      title={name}
      titleColor={isArchived ? 'textMuted' : 'text'}
      leading={<IconTile icon={icon} tone={isArchived ? 'neutral' : tone} />}
      subtitle={
        <>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {steps.map((step) => step.name).join(' → ')}
          </Text>
          {steps.some((step) => hasApproverLeft(step, directory)) && (
            <IconCaption icon="warning" color="warning" text={t('processes.approverLeft')} />
          )}
          <SyncMark state={syncState} />
        </>
      }
      hasChevron={!permissions.canEdit}
      control={
        permissions.canEdit && (
          <ActionMenu key={templateId} placement="row" title={name} actions={actions} />
        )
      }
      onPress={isArchived || syncState === 'rejected' ? handleEdit : handleStart}
    />
  );
}
