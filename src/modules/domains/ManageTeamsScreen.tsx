import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryQuery } from '../../api/directory';
import { useDomainScope } from '../../api/scope';
import { CardList } from '../../components/lists/CardList';
import { Screen } from '../../components/screen/Screen';
import { ConnectionNotice } from './components/ConnectionNotice';
import { TeamRow } from './components/TeamRow';

export function ManageTeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directoryQuery = useDirectoryQuery(useDomainScope());
  const createAction = {
    label: t('administration.teams.new'),
    onPress: () => navigation.navigate('TeamForm', {}),
  };
  return (
    <Screen title={t('administration.teams.title')}>
      <CardList
        query={directoryQuery}
        sections={[{ key: 'teams', items: directoryQuery.data?.teams ?? [] }]}
        // The key keeps a recycled row from inheriting another team's pending deletion.
        renderItem={(team) => <TeamRow key={team.id} team={team} />}
        header={<ConnectionNotice margin="marginTop" />}
        empty={{
          icon: 'people-outline',
          title: t('administration.teams.emptyTitle'),
          message: t('administration.teams.emptyMessage'),
          action: createAction,
        }}
        floatingAction={createAction}
      />
    </Screen>
  );
}
