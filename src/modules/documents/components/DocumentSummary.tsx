import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Document } from '../../../api/documents/document-queries';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { getFileAppearance } from '../../../components/files/file-appearance';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatFileSize } from '../../../i18n/format-numbers';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { useOfflineCopy } from '../useOfflineCopy';
import { useOpenDocument } from '../useOpenDocument';
import { DownloadRow } from './DownloadRow';

const MAX_LARGE_NAME_LENGTH = 40;

/** A document's name, with the controls that open it and keep it offline. */
export function DocumentSummary({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { copy, download, isOutdated, saveAction, removeAction } = useOfflineCopy(
    document.id,
    document,
  );
  const openDocument = useOpenDocument(document);
  const nameVariant = document.name.length > MAX_LARGE_NAME_LENGTH ? 'headline' : 'title';
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <IconTile {...getFileAppearance(document)} />
        <View style={styles.texts}>
          <Text role="heading" variant={nameVariant} selectable>
            {document.name}
          </Text>
          <Text color="textMuted">
            {joinCaption(
              formatFileSize(document.sizeBytes),
              t('documents.versions.name', { version: document.currentVersion }),
            )}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button label={t('documents.open')} onPress={openDocument} />
        {!copy && (
          <Button
            variant="secondary"
            label={saveAction.label}
            isDisabled={download !== undefined}
            onPress={saveAction.onPress}
          />
        )}
      </ButtonRow>
      {download && (
        <Card>
          <DownloadRow file={document} download={download} />
        </Card>
      )}
      {copy && !download && isOutdated && (
        <Notice
          tone="warning"
          icon="sync"
          message={t('documents.offline.outdatedNotice', { version: copy.version })}
          action={{ label: t('documents.offline.update'), onPress: saveAction.onPress }}
        />
      )}
      {copy && !download && !isOutdated && (
        <Notice
          tone="success"
          icon="arrow-down-circle"
          message={t('documents.offline.savedNotice')}
          action={{ label: t('common.remove'), onPress: removeAction.onPress }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1 },
});
