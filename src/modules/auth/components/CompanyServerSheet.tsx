import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { clearCompanyServerUrl, saveCompanyServerUrl } from '../../../api/server-address';
import { Button } from '../../../components/Button';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { useSessionManager } from '../../../contexts/session';

interface CompanyServerSheetProps {
  companyServerUrl: string | undefined;
  onChange: (companyServerUrl: string | undefined) => void;
  onClose: () => void;
}

export function CompanyServerSheet({
  companyServerUrl,
  onChange,
  onClose,
}: CompanyServerSheetProps): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const canUseDefault =
    companyServerUrl !== undefined && sessionManager.options.defaultServerUrl !== null;

  async function handleUseDefault(): Promise<void> {
    await clearCompanyServerUrl();
    onChange(undefined);
    onClose();
  }

  return (
    <TextPromptSheet
      title={t('auth.server.title')}
      submitLabel={t('auth.server.connect')}
      field={{
        label: t('auth.server.address'),
        placeholder: t('auth.server.placeholder'),
        hint: t('auth.server.hint'),
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      initialText={companyServerUrl}
      schema={z.string()}
      onSubmit={async (address) => onChange(await saveCompanyServerUrl(sessionManager, address))}
      onClose={onClose}
    >
      {canUseDefault && (
        <Button variant="text" label={t('auth.server.useDefault')} onPress={handleUseDefault} />
      )}
    </TextPromptSheet>
  );
}
