import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileInfo } from '../../api/files/file-info';
import { prepareUpload, type FilePurpose, type FileSource } from '../../api/files/prepare-upload';
import { useAccount } from '../../api/scope';
import { useDeviceServices } from '../../device/device-services';
import type { PickedFile } from '../../device/file-services';
import { showErrorToast, showToast } from '../../hooks/toast';
import { useConfirmation } from '../../hooks/useConfirmation';
import { describeError } from '../../i18n/describe-failure';
import { ActionSheet, type SheetAction } from '../sheets/ActionSheet';
import type { SheetProps } from '../sheets/Sheet';

const MIME_TYPES: Record<FilePurpose, string[]> = {
  file: ['*/*'],
  receipt: ['image/*', 'application/pdf'],
  profilePhoto: ['image/*'],
};

interface FilePickerSheetProps extends SheetProps {
  purpose: FilePurpose;
  maxCount: number;
  extraActions?: SheetAction[];
  /** Receives at least one file. Pass the files to a write's `files`, and their keys in its body. */
  onPicked: (files: FileInfo[]) => unknown;
}

/** The one attachment picker: camera, photo library or files. */
export function FilePickerSheet({
  purpose,
  maxCount,
  extraActions = [],
  onPicked,
  ...sheetProps
}: FilePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { filePickers } = useDeviceServices();
  const requestConfirmation = useConfirmation();

  function pickDocuments(): Promise<PickedFile[]> {
    return filePickers.pickDocuments(maxCount, MIME_TYPES[purpose]);
  }

  async function offerFilePicker(): Promise<PickedFile[]> {
    if (
      await requestConfirmation({
        title: t('files.cameraUnavailableTitle'),
        message: t('errors.camera_unavailable'),
        confirmLabel: t('files.chooseFile'),
        isDestructive: false,
      })
    ) {
      await addFiles('documents', pickDocuments());
    }
    return [];
  }

  async function addFiles(source: FileSource, selection: Promise<PickedFile[]>): Promise<void> {
    const pickedFiles = (await selection.catch(showErrorToast)) ?? [];
    const files: FileInfo[] = [];
    const problems: string[] =
      pickedFiles.length > maxCount ? [t('files.tooMany', { count: maxCount })] : [];
    for (const pickedFile of pickedFiles.slice(0, maxCount)) {
      try {
        files.push(
          await prepareUpload(pickedFile, {
            purpose,
            source,
            filePickers,
            accountFiles: account.files,
          }),
        );
      } catch (error) {
        problems.push(t('files.notAdded', { name: pickedFile.name, reason: describeError(error) }));
      }
    }
    if (files.length > 0) {
      await onPicked(files);
    }
    if (problems.length > 0) {
      showToast({ message: problems.join('\n'), isError: true });
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          icon: 'camera-outline',
          label: t('files.takePhoto'),
          onPress: () => addFiles('camera', filePickers.takePhoto().catch(offerFilePicker)),
        },
        {
          icon: 'images-outline',
          label: t('files.choosePhoto'),
          onPress: () => addFiles('photos', filePickers.pickPhotos(maxCount)),
        },
        {
          icon: 'document-outline',
          label: t('files.chooseFile'),
          onPress: () => addFiles('documents', pickDocuments()),
        },
        ...extraActions,
      ]}
    />
  );
}
