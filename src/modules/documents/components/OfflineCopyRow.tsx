import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../../api/documents/document-queries';
import type { OfflineDocument } from '../../../api/documents/offline-documents';
import { FileRow } from '../../../components/files/FileRow';
import { IconCaption } from '../../../components/IconCaption';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { Text } from '../../../components/Text';
import { formatFileSize } from '../../../i18n/format-numbers';
import { joinCaption } from '../../../utils/text';
import { useOfflineCopy } from '../useOfflineCopy';
import { DownloadRow } from './DownloadRow';

export function OfflineCopyRow({ copy }: { copy: OfflineDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const document = useDocument(copy.id).data;
  const { download, isOutdated, saveAction, removeAction } = useOfflineCopy(copy.id, document);
  const file = { ...copy, name: document?.name ?? copy.name };
  if (download) {
    return <DownloadRow file={file} download={download} />;
  }

  const detailAction: SheetAction = {
    icon: 'information-circle-outline',
    label: t('documents.showDetails'),
    isHidden: !document,
    onPress: () => navigation.navigate('DocumentDetail', { documentId: copy.id }),
  };
  return (
    <FileRow
      file={file}
      subtitle={
        <>
          <Text variant="caption" color="textMuted">
            {joinCaption(
              formatFileSize(copy.sizeBytes),
              t('documents.versions.name', { version: copy.version }),
            )}
          </Text>
          {isOutdated && (
            <IconCaption icon="sync" color="warning" text={t('documents.offline.outdated')} />
          )}
        </>
      }
      control={
        <ActionMenu
          key={copy.id}
          placement="row"
          title={file.name}
          actions={[detailAction, saveAction, removeAction]}
        />
      }
    />
  );
}
