import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProcesses } from '../../api/processes/process-queries';
import { useProcessTemplate } from '../../api/processes/template-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { ProcessForm } from './components/ProcessForm';
import type { ProcessRoutes } from './routes';

export function ProcessFormScreen({
  route,
}: StaticScreenProps<ProcessRoutes['ProcessForm']>): ReactElement {
  const { t } = useTranslation();
  const { templateId, unsentProcessId } = route.params;
  const templateQuery = useProcessTemplate(templateId);
  const template = useLastDefined(templateQuery.data);
  const unsentProcess = useProcesses('started').items.find(({ id }) => id === unsentProcessId);
  return template ? (
    <ProcessForm
      template={template}
      unsentProcess={unsentProcess}
      onRefused={templateQuery.refetch}
    />
  ) : (
    <FallbackScreen title={t('processes.start.action')} query={templateQuery} />
  );
}
