import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Process } from '../../api/processes/process-queries';
import { useDomainScope } from '../../api/scope';
import { hasStalledCreate } from '../../api/writes';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';

const STATUS_TONES: Record<Process['status'], Tone> = {
  running: 'info',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function ProcessStatusBadge({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { id, status, currentStep, steps } = process;
  if (hasStalledCreate(scope, id)) {
    return <Badge label={t('processes.notStarted')} tone="danger" />;
  }

  const label =
    status === 'running'
      ? t('processes.stepProgress', { currentStep, stepCount: steps.length })
      : t(`processes.statuses.${status}`);
  return <Badge label={label} tone={STATUS_TONES[status]} />;
}
