import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { DocumentVersion } from '../../src/database/models/document-version.js';
import { Document } from '../../src/database/models/document.js';
import { Folder } from '../../src/database/models/folder.js';
import { buildInheritedFields } from '../../src/modules/documents/folder-tree.js';
import type { DemoCompany } from './company.js';
import { getRelativeInstant, getWorkingInstant } from './dates.js';
import { NORFIELD_LIBRARY, type DemoContents, type DemoDocument } from './document-library.js';
import { seedFile } from './files.js';

const DAYS_BETWEEN_VERSIONS = 9;

async function seedDocument(
  company: DemoCompany,
  folderId: string | null,
  { name, owner, dayOffset, editors = [], sharedTeam, renderContent }: DemoDocument,
): Promise<void> {
  const id = randomUUID();
  for (const [index, uploader] of [owner, ...editors].entries()) {
    const version = index + 1;
    const versionDayOffset = dayOffset - (editors.length - index) * DAYS_BETWEEN_VERSIONS;
    const createdAt = min([getRelativeInstant(versionDayOffset, '09:20'), getWorkingInstant(-20)]);
    const file = await seedFile(
      company,
      { recordType: 'document', recordId: id },
      { name, uploader, content: await renderContent(version) },
    );
    const fields = { ...file, currentVersion: version, updatedAt: createdAt };
    if (version === 1) {
      await Document.create(
        {
          ...fields,
          id,
          folderId,
          createdAt,
          domainId: company.norfieldId,
          ownerId: company.userIds[owner],
          sharedTeamIds: sharedTeam ? [company.teamIds[sharedTeam]] : [],
        },
        { silent: true },
      );
    } else {
      await Document.update(fields, { where: { id }, silent: true });
    }
    await DocumentVersion.create({
      ...file,
      documentId: id,
      version,
      createdAt,
      uploadedBy: company.userIds[uploader],
    });
  }
}

async function seedContents(
  company: DemoCompany,
  parent: Folder | null,
  { folders = [], documents = [] }: DemoContents,
): Promise<void> {
  const parentId = parent?.id ?? null;
  for (const document of documents) {
    await seedDocument(company, parentId, document);
  }
  for (const { name, owner, team, ...contents } of folders) {
    const teamId = team ? company.teamIds[team] : null;
    const folder = await Folder.create({
      ...buildInheritedFields(parent, teamId),
      name,
      parentId,
      teamId,
      domainId: company.norfieldId,
      ownerId: company.userIds[owner],
      documentCount: contents.documents?.length ?? 0,
    });
    await seedContents(company, folder, contents);
  }
}

export async function seedDocuments(company: DemoCompany): Promise<void> {
  await seedContents(company, null, NORFIELD_LIBRARY);
}
