import { renderJpeg, renderPdf } from '../../server/dev/render-files';

export async function buildPdfFile(name, text = name) {
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(await renderPdf('Test document', [encodeURI(text)])),
  };
}

export async function buildPhotoFile(name = 'photo.jpg') {
  const buffer = await renderJpeg(
    '<svg width="600" height="800"><rect width="600" height="800" fill="tan"/></svg>',
  );
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Uploads a file as the user of `api`, and returns its storage key. */
export async function uploadFile(api, { name, buffer }) {
  const body = new FormData();
  body.append('domainId', api.domainId);
  body.append('name', name);
  body.append('file', new Blob([buffer]));
  const response = await fetch(`${process.env.E2E_API_URL}/files`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${api.accessToken}` },
    body,
  });
  return (await response.json()).storageKey;
}

export async function downloadFile(api, storageKey) {
  const response = await fetch(`${process.env.E2E_API_URL}/files/${storageKey}`, {
    headers: { Authorization: `Bearer ${api.accessToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}
