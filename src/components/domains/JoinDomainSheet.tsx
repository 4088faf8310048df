import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { joinDomain } from '../../api/domains';
import { LIMITS } from '../../api/limits';
import { useAccount } from '../../api/scope';
import { useDomainSelection } from '../../contexts/domain';
import { showToast } from '../../hooks/toast';
import { TextPromptSheet } from '../sheets/TextPromptSheet';

export function JoinDomainSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { selectDomain } = useDomainSelection();
  const codeSchema = z
    .string()
    .overwrite((code) => code.replace(/[^a-z0-9]/gi, ''))
    .length(LIMITS.inviteCodeLength, t('domains.inviteCodeInvalid'));

  async function handleSubmit(code: string): Promise<void> {
    const domain = await joinDomain(account, code);
    selectDomain(domain.id);
    showToast({ message: t('domains.joined', { name: domain.name }) });
  }

  return (
    <TextPromptSheet
      title={t('domains.joinWithCode')}
      submitLabel={t('domains.join')}
      field={{
        label: t('domains.inviteCode'),
        hint: t('domains.inviteCodeHint'),
        autoCapitalize: 'characters',
        autoCorrect: false,
        autoComplete: 'off',
      }}
      schema={codeSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
