import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Process } from '../../../api/processes/process-queries';
import { buildProcessCancel } from '../../../api/processes/process-writes';
import { useDomainScope } from '../../../api/scope';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useWrites } from '../../../hooks/useWrites';

interface ProcessMenuProps {
  process: Process;
  onReassign: () => void;
}

export function ProcessMenu({ process, onReassign }: ProcessMenuProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();
  const isRunning = process.status === 'running';

  async function handleCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('processes.cancel.title'),
      message: t('processes.cancel.message', { name: process.name }),
      confirmLabel: t('processes.cancel.action'),
      cancelLabel: t('processes.cancel.keep'),
    });
    if (isConfirmed) {
      await queueAction(buildProcessCancel(scope, process), t('processes.cancel.toast'));
    }
  }

  return (
    <ActionMenu
      placement="header"
      title={process.name}
      actions={[
        {
          icon: 'swap-horizontal-outline',
          label: t('processes.reassign.title'),
          isHidden: !isRunning || !process.permissions.canReassign,
          onPress: onReassign,
        },
        {
          icon: 'close-circle-outline',
          label: t('processes.cancel.action'),
          isDestructive: true,
          isHidden: !isRunning || !process.permissions.canCancel,
          onPress: handleCancel,
        },
      ]}
    />
  );
}
