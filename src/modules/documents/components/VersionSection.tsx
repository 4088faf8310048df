import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useUnsentUploads,
  type Document,
  type DocumentVersion,
} from '../../../api/documents/document-queries';
import type { FileInfo } from '../../../api/files/file-info';
import type { ListResult } from '../../../api/lists';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FilePickerSheet } from '../../../components/files/FilePickerSheet';
import { FileRow } from '../../../components/files/FileRow';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { showToast } from '../../../hooks/toast';
import { formatDayAndTime } from '../../../i18n/format-dates';
import { formatFileSize } from '../../../i18n/format-numbers';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { getExtension, isUploadTo } from '../entry-names';
import { useUploadFiles } from '../useUploadFiles';

interface VersionSectionProps {
  document: Document;
  versions: ListResult<DocumentVersion>;
}

export function VersionSection({ document, versions }: VersionSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMemberName } = useDirectory();
  const uploadFiles = useUploadFiles(document.folderId);
  const uploads = useUnsentUploads().filter((upload) => isUploadTo(upload, document));
  const [isPicking, setIsPicking] = useState(false);

  // Every version has the document's name, whose extension tells other apps how to open it.
  async function handlePicked([file]: FileInfo[]): Promise<void> {
    const extension = getExtension(document.name);
    if (file && (file.mime === document.mime || file.name.toLowerCase().endsWith(extension))) {
      await uploadFiles([{ ...file, name: document.name }]);
    } else {
      showToast({ message: t('documents.versions.typeMismatch', { extension }), isError: true });
    }
  }

  function renderVersion({
    version,
    uploadedBy,
    createdAt,
    storageKey,
    mime,
    sizeBytes,
  }: DocumentVersion): ReactElement {
    const file = { name: document.name, storageKey, mime, sizeBytes };
    return (
      <ListRow
        key={version}
        title={t('documents.versions.name', { version })}
        titleAccessory={
          version === document.currentVersion && (
            <Badge tone="accent" label={t('documents.versions.current')} />
          )
        }
        subtitle={joinCaption(getMemberName(uploadedBy), formatDayAndTime(createdAt))}
        leading={<MemberAvatar userId={uploadedBy} size={32} />}
        trailing={
          <Text variant="caption" color="textMuted" isTabular>
            {formatFileSize(sizeBytes)}
          </Text>
        }
        onPress={() => navigation.navigate('FileViewer', { file })}
      />
    );
  }

  const addAction = { label: t('documents.versions.add'), onPress: () => setIsPicking(true) };
  return (
    <>
      <SectionHeader
        title={t('documents.versions.title')}
        action={document.permissions.canAddVersion ? addAction : undefined}
      />
      <View style={styles.content}>
        {uploads.length + versions.items.length > 0 && (
          <Card>
            {uploads.map((upload) => (
              <FileRow key={upload.id} file={upload} subtitle={formatFileSize(upload.sizeBytes)} />
            ))}
            {versions.items.map(renderVersion)}
          </Card>
        )}
        <QueryFallback query={versions} shape="section" />
      </View>
      {versions.hasMore && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={versions.isLoadingMore}
          onPress={versions.loadMore}
        />
      )}
      {isPicking && (
        <FilePickerSheet
          title={t('documents.versions.add')}
          purpose="file"
          maxCount={1}
          onPicked={handlePicked}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
