import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolderDocuments, type Document } from '../../../api/documents/document-queries';
import { buildDocumentUpdate } from '../../../api/documents/document-writes';
import { LIMITS } from '../../../api/limits';
import { createRequiredTextSchema } from '../../../components/forms/text-schemas';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { useWrites } from '../../../hooks/useWrites';
import { assertNameAvailable, restoreExtension } from '../entry-names';

interface RenameDocumentSheetProps {
  document: Document;
  onClose: () => void;
}

export function RenameDocumentSheet({ document, onClose }: RenameDocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { submitForm } = useWrites();
  const siblings = useFolderDocuments(document.folderId);

  async function handleSubmit(typedName: string): Promise<void> {
    const name = restoreExtension(typedName, document.name);
    if (name !== document.name) {
      assertNameAvailable(siblings.items, { id: document.id, name });
      await submitForm(buildDocumentUpdate(document, { name }), t('documents.toasts.renamed'));
    }
  }

  return (
    <TextPromptSheet
      title={t('documents.renameTitle')}
      field={{ label: t('documents.fields.name'), autoCapitalize: 'none', autoCorrect: false }}
      initialText={document.name}
      schema={createRequiredTextSchema(LIMITS.fileNameLength, t('documents.nameRequired'))}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
