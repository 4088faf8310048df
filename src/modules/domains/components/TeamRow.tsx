import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTeam } from '../../../api/administration';
import type { Team } from '../../../api/directory';
import { useDomainScope } from '../../../api/scope';
import { getTeamUserIds } from '../../../components/directory/directory-entries';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { useDirectory } from '../../../contexts/domain';
import { joinCaption } from '../../../utils/text';
import { useConfirmedRequest } from '../useConfirmedRequest';

export function TeamRow({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();
  const deletion = useConfirmedRequest({
    confirmation: {
      title: t('administration.teams.deleteTitle', { name: team.name }),
      message: t('administration.teams.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    sendRequest: () => deleteTeam(scope, team.id),
    successMessage: t('administration.teams.deleted'),
  });
  const rowProps = { title: team.name, leading: <IconTile icon="people" tone="accent" /> };
  if (deletion.isLoading) {
    return <ListRow {...rowProps} subtitle={t('administration.teams.deleting')} />;
  }

  const openForm = (): void => navigation.navigate('TeamForm', { teamId: team.id });
  const names = team.managerIds.map(getMemberName).join(', ');
  const actions: SheetAction[] = [
    { icon: 'pencil-outline', label: t('common.edit'), onPress: openForm },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: deletion.onPress,
    },
  ];
  return (
    <ListRow
      {...rowProps}
      subtitle={joinCaption(
        t('people.count', { count: getTeamUserIds(team).size }),
        names
          ? t('administration.teams.managedBy', { names })
          : t('administration.teams.noManager'),
      )}
      control={<ActionMenu placement="row" title={team.name} actions={actions} />}
      onPress={openForm}
    />
  );
}
