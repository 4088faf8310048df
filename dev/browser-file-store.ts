import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { createHttpClient } from '../src/api/http-client';
import type { FileStore } from '../src/device/file-services';

// One blob per directory path.
const blobStore = createStore('worklane-files', 'files');
const httpClient = createHttpClient();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function findPaths(directory: string): Promise<string[]> {
  return (await keys<string>(blobStore)).filter((path) => `${path}/`.startsWith(`${directory}/`));
}

export const browserFileStore: FileStore = {
  copyFile: async (sourceUri, directory) => {
    const blob = await readBlob(sourceUri);
    await set(directory, blob, blobStore);
    return blob.size;
  },
  downloadFile: async ({ onProgress, ...request }, directory) => {
    const { data } = await httpClient.request<Blob>({
      ...request,
      responseType: 'blob',
      timeout: 0,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await set(directory, data, blobStore);
  },
  findFileUri: async (directory) => {
    const blob = await get<Blob>(directory, blobStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  appendToFormData: async (formData, fieldName, uri) =>
    formData.append(fieldName, await readBlob(uri)),
  listSubdirectories: async (directory) =>
    (await findPaths(directory)).flatMap((path) => path.slice(directory.length + 1).split('/', 1)),
  removeDirectory: async (directory) => delMany(await findPaths(directory), blobStore),
};
