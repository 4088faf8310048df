import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolders } from '../../../api/documents/folder-queries';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/lists/CardList';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { Text } from '../../../components/Text';
import { useMoveForm, type MovedEntry } from '../useMoveForm';
import { Breadcrumbs } from './Breadcrumbs';
import { FolderRow } from './FolderRow';

/** Lets the user browse to the folder that `entry` is moved into. */
export function FolderPicker({ entry }: { entry: MovedEntry }): ReactElement {
  const { t } = useTranslation();
  const folders = useFolders();
  const form = useMoveForm(entry);
  // Leaving out a moved folder also makes its descendants unreachable.
  const subfolders = folders.items.filter(
    ({ id, parentId }) => parentId === form.targetId && id !== entry.id,
  );
  return (
    <Screen
      title={t('documents.move.title', { name: entry.name })}
      subheader={<Breadcrumbs folderId={form.targetId} onSelect={form.selectTarget} />}
      footer={
        <>
          {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
          {form.isTargetUnchanged && (
            <Text variant="caption" color="textMuted" isCentered>
              {t('documents.move.currentFolderHint')}
            </Text>
          )}
          <Button
            label={t('documents.move.submit')}
            isDisabled={form.isTargetUnchanged}
            isLoading={form.isSubmitting}
            onPress={form.submitMove}
          />
        </>
      }
    >
      <CardList
        key={form.targetId}
        query={folders}
        sections={[{ key: 'folders', items: subfolders }]}
        renderItem={(folder) => (
          <FolderRow folder={folder} allFolders={folders.items} onPress={form.selectTarget} />
        )}
        empty={{
          icon: 'folder-open-outline',
          title: t('documents.move.emptyTitle'),
          message: t('documents.move.emptyMessage'),
        }}
      />
    </Screen>
  );
}
