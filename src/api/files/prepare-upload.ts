import type { FilePickers, PickedFile } from '../../device/file-services';
import { AppError } from '../../utils/app-error';
import { LIMITS } from '../limits';
import type { AccountFiles } from './account-files';
import { isImage, type FileInfo } from './file-info';

const RESIZED_EDGE_PIXELS = 1600;

export type FilePurpose = 'file' | 'receipt' | 'profilePhoto';
export type FileSource = 'camera' | 'photos' | 'documents';

interface UploadOptions {
  purpose: FilePurpose;
  source: FileSource;
  filePickers: FilePickers;
  accountFiles: AccountFiles;
}

function assertFileSize({ name, sizeBytes = 0 }: { name: string; sizeBytes?: number }): void {
  if (sizeBytes > LIMITS.fileSizeBytes) {
    throw new AppError({
      code: 'file_too_large',
      message: `${name} has ${sizeBytes} bytes; the limit is ${LIMITS.fileSizeBytes}`,
    });
  }
}

async function convertToJpeg(
  file: PickedFile,
  { purpose, filePickers }: UploadOptions,
): Promise<PickedFile> {
  try {
    const uri = await filePickers.convertPhoto(
      file.uri,
      purpose === 'file' ? Infinity : RESIZED_EDGE_PIXELS,
    );
    return {
      uri,
      mime: 'image/jpeg',
      name: /\.jpe?g$/i.test(file.name) ? file.name : `${file.name.replace(/\.\w+$/, '')}.jpg`,
    };
  } catch (error) {
    throw new AppError({
      code: 'photo_unreadable',
      message: `Cannot convert ${file.name}: ${String(error)}`,
    });
  }
}

/** Converts a picked photo, checks the size, and keeps the file on the phone for the outbox. */
export async function prepareUpload(
  pickedFile: PickedFile,
  options: UploadOptions,
): Promise<FileInfo> {
  const { purpose, source, accountFiles } = options;
  // An ordinary file from the file picker keeps its bytes. Every other image loses its metadata.
  const isKeptUnchanged = source === 'documents' && (purpose === 'file' || !isImage(pickedFile));
  const file = isKeptUnchanged ? pickedFile : await convertToJpeg(pickedFile, options);
  assertFileSize(file);

  // The size of a converted photo is known only after the copy.
  const stagedFile = await accountFiles.stageUpload(file);
  assertFileSize(stagedFile);
  return stagedFile;
}
