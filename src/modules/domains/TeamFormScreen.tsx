import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryQuery } from '../../api/directory';
import { useDomainScope } from '../../api/scope';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { TeamForm } from './components/TeamForm';
import type { DomainRoutes } from './routes';

export function TeamFormScreen({
  route,
}: StaticScreenProps<DomainRoutes['TeamForm']>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const { data: directory, refetch } = useDirectoryQuery(useDomainScope());
  const team = useLastDefined(directory?.teams.find(({ id }) => id === teamId));
  return teamId && !team ? (
    <FallbackScreen title={t('administration.teams.edit')} query={{ status: 'missing', refetch }} />
  ) : (
    <TeamForm team={team} />
  );
}
