import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTeamUserIds } from '../../../components/directory/directory-entries';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Notice } from '../../../components/Notice';
import { useDirectory } from '../../../contexts/domain';
import { joinCaption } from '../../../utils/text';

export function PersonTeams({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teams = useDirectory().teams.filter((team) => getTeamUserIds(team).has(userId));
  return (
    <>
      <SectionHeader title={t('people.teams')} />
      {teams.length === 0 ? (
        <Notice tone="neutral" icon="people-outline" message={t('people.noTeams')} />
      ) : (
        <Card>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              title={team.name}
              subtitle={joinCaption(
                team.managerIds.includes(userId) && t('people.teamManager'),
                t('people.count', { count: getTeamUserIds(team).size }),
              )}
              leading={<IconTile icon="people" tone="accent" />}
              hasChevron
              onPress={() => navigation.navigate('People', { teamId: team.id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
