import { buildPdfFile, uploadFile } from './files';

/** Uploads a PDF over HTTP, as a new document or as a version of the one with that name. */
export async function createDocument(api, name, folderId = null) {
  const storageKey = await uploadFile(api, await buildPdfFile(name));
  return api.post('/documents', { name, folderId, storageKey });
}

export async function uploadToOpenFolder(app, file) {
  await app.waitForContent();
  await app.pressButton('Add files or a folder');
  await app.pickFiles('Choose a file', [file]);
}

export async function openFolder(app, name) {
  await app.pressButton(new RegExp(`^${name}`));
  await app.getByRole('heading', name).waitFor();
  await app.waitForContent();
}
