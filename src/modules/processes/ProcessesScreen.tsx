import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROCESS_FILTERS, useProcesses } from '../../api/processes/process-queries';
import { ChipGroup } from '../../components/ChipGroup';
import { formatListCount } from '../../components/lists/list-entries';
import { Screen } from '../../components/screen/Screen';
import { useSearchToggle } from '../../components/search/useSearchToggle';
import { useCurrentDomain } from '../../contexts/domain';
import { spacing } from '../../theme';
import { ProcessList } from './components/ProcessList';
import { TemplateList } from './components/TemplateList';

const VIEW_NAMES = [...PROCESS_FILTERS, 'templates'] as const;

export function ProcessesScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentDomain();
  const waitingProcesses = useProcesses('waiting');
  // Members rarely approve anything, so they start at their own requests unless one is waiting.
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>(
    role === 'member' && waitingProcesses.items.length === 0 ? 'started' : 'waiting',
  );
  const { searchText, searchButton, searchBar } = useSearchToggle(t('processes.searchLabel'));

  const viewOptions = VIEW_NAMES.map((value) => ({
    value,
    label: t(`processes.views.${value}`),
    count: value === 'waiting' ? formatListCount(waitingProcesses) : undefined,
  }));

  return (
    <Screen
      title={t('processes.title')}
      headerRight={searchButton}
      subheader={
        <View style={styles.subheader}>
          {searchBar}
          <ChipGroup
            isScrollable
            placement="surface"
            options={viewOptions}
            value={viewName}
            onChange={setViewName}
          />
        </View>
      }
    >
      {viewName === 'templates' ? (
        <TemplateList searchText={searchText} />
      ) : (
        <ProcessList
          key={viewName}
          filter={viewName}
          searchText={searchText}
          onShowTemplates={() => setViewName('templates')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subheader: { gap: spacing.xs, paddingBottom: spacing.sm },
  search: { paddingHorizontal: spacing.lg },
});
