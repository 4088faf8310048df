import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFolders, type Folder } from '../../../api/documents/folder-queries';
import {
  buildFolderCreate,
  buildFolderUpdate,
  type FolderInput,
} from '../../../api/documents/folder-writes';
import { LIMITS } from '../../../api/limits';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { FormScreen } from '../../../components/forms/FormScreen';
import { createRequiredTextSchema } from '../../../components/forms/text-schemas';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { ValueRow } from '../../../components/lists/ValueRow';
import type { Option } from '../../../components/sheets/OptionList';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useCurrentDomain, useDirectory } from '../../../contexts/domain';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { assertNameAvailable } from '../entry-names';
import { getRequiredTeamIds } from '../folder-tree';
import { useTeamLookup } from '../useTeamLookup';

type FolderFormValues = Omit<FolderInput, 'parentId'>;

interface FolderFormProps {
  parentId: string | null;
  /** The folder being edited, unless it is new. */
  folder?: Folder;
}

export function FolderForm({ parentId, folder }: FolderFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { permissions } = useCurrentDomain();
  const { teams } = useDirectory();
  const { ownTeamIds, describeAccess } = useTeamLookup();
  const { submitForm } = useWrites();
  const folders = useFolders().items;
  const [isChoosingTeam, setIsChoosingTeam] = useState(false);

  async function handleSubmit(
    values: FolderFormValues,
    firstValues: FolderFormValues,
  ): Promise<void> {
    const siblings = folders.filter((sibling) => sibling.parentId === parentId);
    assertNameAvailable(siblings, values);
    if (!folder || hasStalledCreate(scope, folder.id)) {
      return submitForm(
        buildFolderCreate(scope, { ...values, parentId }),
        t('folders.toasts.created'),
      );
    }
    const changes = getChangedFields(firstValues, values);
    if (hasChanges(changes)) {
      await submitForm(buildFolderUpdate(folder, changes), t('folders.toasts.saved'));
    }
  }

  const form = useForm({
    initialValues: {
      id: folder?.id ?? randomUUID(),
      name: folder?.name ?? '',
      teamId: folder?.teamId ?? null,
    },
    schema: z.object({
      id: z.string(),
      name: createRequiredTextSchema(LIMITS.titleLength, t('folders.nameRequired')),
      teamId: z.string().nullable(),
    }),
    onSubmit: handleSubmit,
  });

  const { teamId } = form.values;
  const isParentRestricted = getRequiredTeamIds(folders, parentId).length > 0;
  const noTeamLabel = isParentRestricted
    ? t('folders.access.inherited')
    : t('folders.access.everyone');
  const selectableTeamIds = permissions.canAdminister ? teams.map(({ id }) => id) : ownTeamIds;
  const accessOptions: Option<string | null>[] = [
    { value: null, label: noTeamLabel },
    ...selectableTeamIds.map((id) => ({ value: id, label: describeAccess([id]) })),
  ];
  return (
    <FormScreen
      form={form}
      title={folder ? t('folders.editFolder') : t('folders.newFolder')}
      submitLabel={folder ? t('common.save') : t('folders.create')}
    >
      <TextField
        {...form.getTextProps('name')}
        label={t('documents.fields.name')}
        placeholder={t('folders.namePlaceholder')}
        autoFocus={!folder}
        returnKeyType="done"
      />
      <Field hint={t('folders.access.hint')}>
        <Card>
          <ValueRow
            icon="people-outline"
            label={t('folders.access.label')}
            value={teamId ? describeAccess([teamId]) : noTeamLabel}
            onPress={() => setIsChoosingTeam(true)}
          />
        </Card>
      </Field>
      {isChoosingTeam && (
        <OptionSheet
          title={t('folders.access.label')}
          options={accessOptions}
          value={teamId}
          onChange={(value) => form.setValues({ teamId: value })}
          onClose={() => setIsChoosingTeam(false)}
        />
      )}
    </FormScreen>
  );
}
