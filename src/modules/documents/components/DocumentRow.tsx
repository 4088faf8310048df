import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Document } from '../../../api/documents/document-queries';
import { Badge } from '../../../components/Badge';
import { FileRow } from '../../../components/files/FileRow';
import { Icon } from '../../../components/Icon';
import { IconCaption } from '../../../components/IconCaption';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { formatDay } from '../../../i18n/format-dates';
import { formatFileSize } from '../../../i18n/format-numbers';
import type { Synced } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';
import { getFirstName, joinCaption } from '../../../utils/text';
import { useOfflineCopy } from '../useOfflineCopy';
import { useOpenDocument } from '../useOpenDocument';
import { DownloadRow } from './DownloadRow';

interface DocumentRowProps {
  document: Synced<Document>;
  editActions: SheetAction[];
}

export function DocumentRow({ document, editActions }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMemberName } = useDirectory();
  const { copy, download, isOutdated, saveAction, removeAction } = useOfflineCopy(
    document.id,
    document,
  );
  const openDocument = useOpenDocument(document);
  if (download) {
    return <DownloadRow file={document} download={download} />;
  }

  const detailAction: SheetAction = {
    icon: 'information-circle-outline',
    label: t('documents.showDetails'),
    onPress: () => navigation.navigate('DocumentDetail', { documentId: document.id }),
  };
  const caption = joinCaption(
    formatFileSize(document.sizeBytes),
    getFirstName(getMemberName(document.ownerId)),
    formatDay(document.updatedAt),
  );
  return (
    <FileRow
      file={document}
      titleAccessory={
        document.currentVersion > 1 && (
          <Badge label={t('documents.versionBadge', { version: document.currentVersion })} />
        )
      }
      subtitle={
        <>
          <View style={styles.caption}>
            {copy && (
              <View role="img" aria-label={t('documents.offline.saved')}>
                <Icon name="arrow-down-circle" size={14} color="success" />
              </View>
            )}
            <Text variant="caption" color="textMuted" style={styles.captionText}>
              {caption}
            </Text>
          </View>
          {isOutdated && (
            <IconCaption icon="sync" color="warning" text={t('documents.offline.outdated')} />
          )}
          <SyncMark state={document.syncState} />
        </>
      }
      control={
        <ActionMenu
          key={document.id}
          placement="row"
          title={document.name}
          actions={[detailAction, saveAction, removeAction, ...editActions]}
        />
      }
      onPress={openDocument}
    />
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
});
