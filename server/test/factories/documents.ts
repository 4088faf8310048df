import { uploadFile } from './files.js';
import { createMember, createTeam } from './members.js';

export async function createFolder(member, fields) {
  return (await member.client.post('/folders', { name: 'Plans', ...fields }).expect(201)).body;
}

export async function sendDocumentUpload(member, { name = 'plan.pdf', content, ...fields } = {}) {
  const storageKey = await uploadFile(member, { content });
  return member.client.post('/documents', { name, storageKey, ...fields });
}

export async function createDocument(member, fields) {
  return (await sendDocumentUpload(member, fields)).body;
}

export async function listNames(member, path) {
  return (await member.client.get(path).expect(200)).body.items.map((item) => item.name);
}

/** A document in a subfolder of a folder that is restricted to the team of `insider`. */
export async function createRestrictedDocument() {
  const admin = await createMember({ role: 'admin' });
  const { domain } = admin;
  const insider = await createMember({ domain });
  const outsider = await createMember({ domain, role: 'manager' });
  const team = await createTeam({ domain, members: [insider] });
  const outsiderTeam = await createTeam({ domain, managers: [outsider] });
  const folder = await createFolder(insider, { name: 'Tenders', teamId: team.id });
  const subfolder = await createFolder(insider, { name: 'Drafts', parentId: folder.id });
  const document = await createDocument(insider, { folderId: subfolder.id });
  return { admin, insider, outsider, team, outsiderTeam, folder, subfolder, document };
}
