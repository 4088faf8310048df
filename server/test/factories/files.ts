export const PDF_CONTENT = Buffer.from('%PDF-1.4\nTest content\n%%EOF');
export const JPEG_CONTENT = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export function sendUpload(
  member,
  { name = 'file.pdf', content = PDF_CONTENT, domainId = member.domainId } = {},
) {
  return member.rootClient
    .post('/files')
    .field({ domainId, name })
    .attach('file', content, 'upload');
}

/** Uploads a file as `member` and returns its storage key. */
export async function uploadFile(member, options) {
  return (await sendUpload(member, options)).body.storageKey;
}

export function downloadFile(account, storageKey) {
  return account.rootClient.get(`/files/${storageKey}`).responseType('blob');
}
