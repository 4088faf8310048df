import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDomain, type Domain } from '../../../api/domains';
import { LIMITS } from '../../../api/limits';
import { useAccount } from '../../../api/scope';
import { createRequiredTextSchema } from '../../../components/forms/text-schemas';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { showToast } from '../../../hooks/toast';

export function RenameDomainSheet({
  domain,
  onClose,
}: {
  domain: Domain;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const nameSchema = createRequiredTextSchema(
    LIMITS.domainNameLength,
    t('domains.nameRequired'),
  ).min(
    LIMITS.domainNameMinLength,
    t('common.form.tooShort', { limit: LIMITS.domainNameMinLength }),
  );

  async function handleSubmit(name: string): Promise<void> {
    await updateDomain(account, domain.id, { name });
    showToast({ message: t('domains.renamed') });
  }

  return (
    <TextPromptSheet
      title={t('domains.renameTitle')}
      submitLabel={t('common.save')}
      field={{ label: t('domains.name'), autoCapitalize: 'words' }}
      initialText={domain.name}
      schema={nameSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
