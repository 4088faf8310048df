import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Process } from '../../../api/processes/process-queries';
import { buildStepReassign } from '../../../api/processes/process-writes';
import { useDomainScope } from '../../../api/scope';
import { buildMemberOptions } from '../../../components/sheets/member-options';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useDirectory } from '../../../contexts/domain';
import { useWrites } from '../../../hooks/useWrites';

interface ReassignSheetProps {
  process: Process;
  onClose: () => void;
}

export function ReassignSheet({ process, onClose }: ReassignSheetProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { activeMembers, getMemberName } = useDirectory();
  const { queueAction } = useWrites();

  async function handleChange(approverId: string): Promise<void> {
    await queueAction(
      buildStepReassign(scope, process, approverId),
      t('processes.reassign.toast', { name: getMemberName(approverId) }),
    );
  }

  return (
    <OptionSheet
      title={t('processes.reassign.title')}
      options={buildMemberOptions(activeMembers)}
      value={process.steps[process.currentStep - 1]?.approverId ?? undefined}
      onChange={handleChange}
      onClose={onClose}
    />
  );
}
