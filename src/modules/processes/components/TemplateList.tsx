import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProcessTemplates } from '../../../api/processes/template-queries';
import { IconTile } from '../../../components/IconTile';
import { CardList } from '../../../components/lists/CardList';
import { PROCESS_TILES } from '../../../components/processes/process-appearance';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useCurrentDomain } from '../../../contexts/domain';
import { matchesSearchText } from '../../../utils/text';
import { getPresetIcon, PRESET_NAMES } from '../template-presets';
import { TemplateRow } from './TemplateRow';

export function TemplateList({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canAdminister } = useCurrentDomain().permissions;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const templates = useProcessTemplates();
  const matches = templates.items.filter(({ name }) => matchesSearchText(name, searchText));
  const createAction = canAdminister
    ? { label: t('processTemplates.newTemplate'), onPress: () => setIsPickerOpen(true) }
    : undefined;

  return (
    <>
      <CardList
        query={templates}
        sections={[
          {
            key: 'active',
            header: { title: t('processTemplates.activeSection') },
            items: matches.filter(({ isArchived }) => !isArchived),
          },
          {
            key: 'archived',
            header: { title: t('processTemplates.archivedSection') },
            items: matches.filter(({ isArchived }) => isArchived),
          },
        ]}
        renderItem={(template) => <TemplateRow template={template} />}
        searchText={searchText}
        empty={{
          icon: 'documents-outline',
          title: t('processTemplates.emptyTitle'),
          message: canAdminister
            ? t('processTemplates.emptyAdminMessage')
            : t('processTemplates.emptyMessage'),
          action: createAction,
        }}
        floatingAction={createAction}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t('processTemplates.newTemplate')}
          options={PRESET_NAMES.map((presetName) => ({
            value: presetName,
            label: t(`processPresets.${presetName}.name`),
            description: t(`processPresets.${presetName}.description`),
            leading: <IconTile {...PROCESS_TILES[getPresetIcon(presetName)]} />,
          }))}
          onChange={(presetName) => navigation.navigate('ProcessTemplateForm', { presetName })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
