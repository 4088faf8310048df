import type { RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import type { DirectoryEntry } from '../../components/directory/directory-entries';
import { DirectoryScreen } from '../../components/directory/DirectoryScreen';
import type { ListSection } from '../../components/lists/list-entries';
import { useDirectory } from '../../contexts/domain';
import { PersonRow } from './components/PersonRow';
import type { PeopleRoutes } from './routes';

const NO_TEAM_FILTER = 'everyone';

export function PeopleScreen({
  route,
}: {
  route: RouteProp<PeopleRoutes, 'People'>;
}): ReactElement {
  const { t } = useTranslation();
  const { teams } = useDirectory();
  const [teamFilter, setTeamFilter] = useState(route.params?.teamId ?? NO_TEAM_FILTER);
  const selectedTeam = teams.find(({ id }) => id === teamFilter);

  function buildSections(entries: DirectoryEntry[]): ListSection<DirectoryEntry>[] {
    const items = entries
      .filter((entry) => entry.active)
      .filter((entry) => !selectedTeam || entry.teams.some(({ id }) => id === selectedTeam.id));
    return [
      { key: 'people', header: { title: t('people.count', { count: items.length }) }, items },
    ];
  }

  const chips = teams.length > 0 && (
    <ChipGroup
      isScrollable
      placement="surface"
      options={[
        { value: NO_TEAM_FILTER, label: t('people.everyone') },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={selectedTeam?.id ?? NO_TEAM_FILTER}
      onChange={setTeamFilter}
    />
  );
  return (
    <DirectoryScreen
      title={t('people.title')}
      chips={chips}
      buildSections={buildSections}
      renderEntry={(entry) => <PersonRow entry={entry} />}
    />
  );
}
