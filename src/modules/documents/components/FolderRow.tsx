import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../api/documents/folder-queries';
import { IconCaption } from '../../../components/IconCaption';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import type { Synced } from '../../../offline/pending-overlay';
import { joinCaption } from '../../../utils/text';
import { useTeamLookup } from '../useTeamLookup';

interface FolderRowProps {
  folder: Synced<Folder>;
  allFolders: Folder[];
  onPress: (folderId: string) => void;
}

export function FolderRow({ folder, allFolders, onPress }: FolderRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeAccess } = useTeamLookup();
  const subfolderCount = allFolders.filter(({ parentId }) => parentId === folder.id).length;
  const contents =
    joinCaption(
      subfolderCount > 0 && t('folders.folderCount', { count: subfolderCount }),
      folder.documentCount > 0 && t('folders.fileCount', { count: folder.documentCount }),
    ) || t('folders.noContents');
  const caption = folder.teamId ? (
    <IconCaption icon="people" text={joinCaption(describeAccess([folder.teamId]), contents)} />
  ) : (
    <Text variant="caption" color="textMuted">
      {contents}
    </Text>
  );
  return (
    <ListRow
      title={folder.name}
      leading={<IconTile icon="folder" tone="info" />}
      subtitle={
        <>
          {caption}
          <SyncMark state={folder.syncState} />
        </>
      }
      hasChevron
      onPress={() => onPress(folder.id)}
    />
  );
}
