import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Process } from '../../../api/processes/process-queries';
import { buildProcessCancel } from '../../../api/processes/process-writes';
import { useDomainScope } from '../../../api/scope';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

interface ProcessMenuProps {
  process: Process;
  onReassign: () => void;
}

export function ProcessMenu({ process, onReassign }: ProcessMenuProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const queueConfirmedAction = useConfirmedAction();
  const isRunning = process.status === 'running';

  function handleCancel(): Promise<void> {
    return queueConfirmedAction(buildProcessCancel(scope, process), {
      title: t('processes.cancel.title'),
      message: t('processes.cancel.message', { name: process.name }),
      confirmLabel: t('processes.cancel.action'),
      cancelLabel: t('processes.cancel.keep'),
      successMessage: t('processes.cancel.toast'),
    });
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
