import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProcess } from '../../api/processes/process-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { ProcessDetail } from './components/ProcessDetail';
import type { ProcessRoutes } from './routes';

export function ProcessDetailScreen({
  route,
}: StaticScreenProps<ProcessRoutes['ProcessDetail']>): ReactElement {
  const { t } = useTranslation();
  const processQuery = useProcess(route.params.processId);
  return processQuery.data ? (
    <ProcessDetail process={processQuery.data} onRefresh={processQuery.refetch} />
  ) : (
    <FallbackScreen title={t('processes.detailTitle')} query={processQuery} />
  );
}
