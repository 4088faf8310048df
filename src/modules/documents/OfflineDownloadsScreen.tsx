import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineDocumentsQuery } from '../../api/documents/offline-documents';
import { useDomainScope } from '../../api/scope';
import { CardList } from '../../components/lists/CardList';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { formatFileSize } from '../../i18n/format-numbers';
import { joinCaption } from '../../utils/text';
import { OfflineCopyRow } from './components/OfflineCopyRow';
import { removeCopies } from './useOfflineCopy';
import { useOpenFolder } from './useOpenFolder';

export function OfflineDownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const requestConfirmation = useConfirmation();
  const openFolder = useOpenFolder();
  const copiesQuery = useOfflineDocumentsQuery();
  const copies = copiesQuery.data ?? [];
  const totalBytes = copies.reduce((sum, copy) => sum + copy.sizeBytes, 0);

  async function handleRemoveAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.offline.removeAllTitle'),
      message: t('documents.offline.removeAllMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      await removeCopies(scope, copies);
    }
  }

  const header = {
    title: joinCaption(
      t('folders.fileCount', { count: copies.length }),
      formatFileSize(totalBytes),
    ),
    action: { label: t('documents.offline.removeAll'), onPress: handleRemoveAll },
  };
  return (
    <Screen title={t('documents.offline.title')}>
      <CardList
        query={copiesQuery}
        sections={[{ key: 'copies', header, items: copies }]}
        renderItem={(copy) => <OfflineCopyRow copy={copy} />}
        empty={{
          icon: 'arrow-down-circle-outline',
          title: t('documents.offline.emptyTitle'),
          message: t('documents.offline.emptyMessage'),
          action: { label: t('documents.offline.browse'), onPress: () => openFolder(null) },
        }}
        footer={
          <Text variant="caption" color="textMuted" isCentered>
            {t('documents.offline.footer')}
          </Text>
        }
      />
    </Screen>
  );
}
