import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileInfo } from '../../api/files/file-info';
import { usePendingUpload } from '../../api/files/file-queries';
import { discardOutboxItem } from '../../api/outbox';
import { useAccount } from '../../api/scope';
import { showErrorToast } from '../../hooks/toast';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../lists/ListRow';
import { ProgressBar } from '../ProgressBar';
import { SyncMark } from '../sync/SyncMark';
import { getFileAppearance } from './file-appearance';

interface FileRowProps {
  file: FileInfo;
  titleAccessory?: ReactNode;
  subtitle: ReactNode;
  control?: ReactNode;
  /** By default, the row opens the viewer. */
  onPress?: () => void;
}

/**
 * A file's row. While the outbox holds the file, it shows the upload's progress and Cancel. A
 * rejected upload opens "Unsent changes", which has the reason.
 */
export function FileRow({ file, onPress, ...contentProps }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const upload = usePendingUpload(file.storageKey);
  const rowProps = {
    title: file.name,
    leading: <IconTile {...getFileAppearance(file)} />,
    onPress: onPress ?? (() => navigation.navigate('FileViewer', { file })),
  };
  if (!upload) {
    return <ListRow {...rowProps} {...contentProps} />;
  }

  const syncState = upload.item.state === 'pending' ? 'pending' : 'rejected';
  const openUnsentChanges = (): void => navigation.navigate('UnsentChanges');
  return (
    <ListRow
      {...rowProps}
      onPress={syncState === 'rejected' ? openUnsentChanges : rowProps.onPress}
      subtitle={
        upload.fraction === undefined ? (
          <SyncMark state={syncState} />
        ) : (
          <ProgressBar label={t('files.uploading')} fraction={upload.fraction} />
        )
      }
      control={
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={t('files.cancelUpload', { name: file.name })}
          onPress={() => discardOutboxItem(account, upload.item).catch(showErrorToast)}
        />
      }
    />
  );
}
