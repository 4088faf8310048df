import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfflineDownload } from '../../../api/documents/offline-downloads';
import type { FileInfo } from '../../../api/files/file-info';
import { getFileAppearance } from '../../../components/files/file-appearance';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';

interface DownloadRowProps {
  file: FileInfo;
  download: OfflineDownload;
}

/** A file's row while it is being saved offline. */
export function DownloadRow({ file, download }: DownloadRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={file.name}
      leading={<IconTile {...getFileAppearance(file)} />}
      subtitle={<ProgressBar label={t('documents.offline.saving')} fraction={download.fraction} />}
      control={
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={t('documents.offline.cancel', { name: file.name })}
          onPress={download.cancelDownload}
        />
      }
    />
  );
}
