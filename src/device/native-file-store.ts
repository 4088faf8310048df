import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createHttpStatusError } from '../utils/app-error';
import type { DownloadRequest, FileStore } from './file-services';

// A file system allows 255 bytes, and a character takes up to four.
const MAX_NAME_CHARACTERS = 60;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`\n\r\t]|^\.+$/g;

// The absolute path is never stored, because iOS moves the app's directories on updates.
function resolveDirectory(directory: string): Directory {
  const [root, ...segments] = directory.split('/');
  return new Directory(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function prepareFile(directory: string, name: string): File {
  const parent = resolveDirectory(directory);
  parent.create({ intermediates: true, idempotent: true });
  // The end of the name is kept, since other apps recognize a shared file by its extension.
  return new File(
    parent,
    [...name.replace(RESERVED_CHARACTERS, '_')].slice(-MAX_NAME_CHARACTERS).join(''),
  );
}

function listDirectory(directory: string): (Directory | File)[] {
  const resolvedDirectory = resolveDirectory(directory);
  return resolvedDirectory.exists ? resolvedDirectory.list() : [];
}

async function downloadFile(
  { url, headers, signal, onProgress }: DownloadRequest,
  directory: string,
  name: string,
): Promise<void> {
  // Android streams into the destination, so a failed download would leave a partial file there.
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await File.downloadFileAsync(url, temporaryFile, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } catch (error) {
    if (temporaryFile.exists) {
      temporaryFile.delete();
    }
    // expo-file-system reports the HTTP status only in its message.
    const status = /status:? (\d{3})/.exec(String(error))?.[1];
    throw createHttpStatusError(status ? Number(status) : undefined, String(error));
  }
  await temporaryFile.move(prepareFile(directory, name), { overwrite: true });
}

export const nativeFileStore: FileStore = {
  downloadFile,
  copyFile: async (sourceUri, directory, name) => {
    const file = prepareFile(directory, name);
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.size;
  },
  findFileUri: async (directory) => listDirectory(directory)[0]?.uri ?? null,
  // React Native's FormData streams a part that has a `uri` from disk.
  appendToFormData: async (formData, fieldName, uri) =>
    formData.append(fieldName, { uri, name: 'upload', type: 'application/octet-stream' }),
  listSubdirectories: async (directory) => listDirectory(directory).map((entry) => entry.name),
  removeDirectory: async (directory) => {
    const resolvedDirectory = resolveDirectory(directory);
    if (resolvedDirectory.exists) {
      resolvedDirectory.delete();
    }
  },
};
