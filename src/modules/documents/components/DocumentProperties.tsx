import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../../api/documents/document-queries';
import { useFolders } from '../../../api/documents/folder-queries';
import { Card } from '../../../components/Card';
import { MemberValueRow } from '../../../components/lists/MemberValueRow';
import { ValueRow } from '../../../components/lists/ValueRow';
import { formatDayAndTime } from '../../../i18n/format-dates';
import { getRequiredTeamIds } from '../folder-tree';
import { useOpenFolder } from '../useOpenFolder';
import { useTeamLookup } from '../useTeamLookup';

interface DocumentPropertiesProps {
  document: Document;
  onShare: () => void;
}

export function DocumentProperties({ document, onShare }: DocumentPropertiesProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFolders().items;
  const openFolder = useOpenFolder();
  const { describeAccess, formatTeamNames } = useTeamLookup();
  const { folderId, sharedTeamIds } = document;
  // Undefined for someone who reads the document only through a share.
  const folderName = folderId
    ? folders.find(({ id }) => id === folderId)?.name
    : t('documents.title');
  const isShared = sharedTeamIds.length > 0;
  return (
    <Card>
      <MemberValueRow label={t('documents.fields.owner')} userId={document.ownerId} />
      <ValueRow
        icon="time-outline"
        label={t('documents.fields.updated')}
        value={formatDayAndTime(document.updatedAt)}
      />
      {folderName !== undefined && (
        <ValueRow
          icon="folder-outline"
          label={t('documents.fields.folder')}
          value={folderName}
          onPress={() => openFolder(folderId)}
        />
      )}
      {folderName !== undefined && (
        <ValueRow
          icon="eye-outline"
          label={t('folders.access.label')}
          value={describeAccess(getRequiredTeamIds(folders, folderId))}
        />
      )}
      <ValueRow
        icon="people-outline"
        label={t('documents.fields.sharedWith')}
        value={isShared ? formatTeamNames(sharedTeamIds) : t('documents.sharing.notShared')}
        valueColor={isShared ? 'text' : 'textMuted'}
        onPress={document.permissions.canEdit ? onShare : undefined}
      />
    </Card>
  );
}
