import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { selectSearchResults } from '../../../api/lists';
import {
  matchesProcessSearch,
  useProcesses,
  type Process,
  type ProcessFilter,
} from '../../../api/processes/process-queries';
import { useProcessTemplates } from '../../../api/processes/template-queries';
import { IconTile } from '../../../components/IconTile';
import { CardList } from '../../../components/lists/CardList';
import { groupItems, type ListSection } from '../../../components/lists/list-entries';
import { PROCESS_TILES } from '../../../components/processes/process-appearance';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../i18n/format-dates';
import { ProcessRow } from './ProcessRow';

interface ProcessListProps {
  filter: ProcessFilter;
  searchText: string;
  /** Called instead of opening the template picker when it would be empty. */
  onShowTemplates: () => void;
}

function getTimestamp({ waitingSince, createdAt }: Process, filter: ProcessFilter): string {
  return filter === 'waiting' && waitingSince !== null ? waitingSince : createdAt;
}

function buildSections(processes: Process[], filter: ProcessFilter): ListSection<Process>[] {
  const groups = groupItems(processes, ({ createdAt }) =>
    filter === 'waiting'
      ? t('processes.longestWaitingFirst')
      : formatDate(createdAt, { month: 'long', year: 'numeric' }),
  );
  return groups.map(([title, items]) => ({ key: title, header: { title }, items }));
}

export function ProcessList({
  filter,
  searchText,
  onShowTemplates,
}: ProcessListProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const processes = selectSearchResults(
    useProcesses(filter, searchText),
    useProcesses(filter),
    (process) => matchesProcessSearch(process, searchText),
  );
  const sections = useMemo(() => buildSections(processes.items, filter), [processes.items, filter]);
  const activeTemplates = useProcessTemplates().items.filter(({ isArchived }) => !isArchived);
  const startAction = {
    label: t('processes.start.action'),
    onPress: activeTemplates.length > 0 ? () => setIsPickerOpen(true) : onShowTemplates,
  };

  return (
    <>
      <CardList
        query={processes}
        sections={sections}
        renderItem={(process) => (
          <ProcessRow process={process} timestamp={getTimestamp(process, filter)} now={now} />
        )}
        searchText={searchText}
        empty={{
          icon: filter === 'waiting' ? 'checkmark-done-outline' : 'git-network-outline',
          title: t(`processes.empty.${filter}.title`),
          message: t(`processes.empty.${filter}.message`),
          action: filter === 'waiting' ? undefined : startAction,
        }}
        floatingAction={startAction}
      />
      {isPickerOpen && (
        <OptionSheet
          title={startAction.label}
          options={activeTemplates.map(({ id, name, description, icon }) => ({
            value: id,
            label: name,
            description: description ?? undefined,
            leading: <IconTile {...PROCESS_TILES[icon]} />,
          }))}
          onChange={(templateId) => navigation.navigate('ProcessForm', { templateId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
