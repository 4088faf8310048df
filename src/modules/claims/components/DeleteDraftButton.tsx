import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../api/claims/claim-queries';
import { buildClaimDelete } from '../../../api/claims/claim-writes';
import { IconButton } from '../../../components/IconButton';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';

export function DeleteDraftButton({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const deleteRecord = useDeleteRecord();

  async function handlePress(): Promise<void> {
    await deleteRecord(buildClaimDelete(claim), {
      title: t('claims.deleteTitle'),
      message: t('claims.deleteMessage'),
      successMessage: t('claims.toasts.deleted'),
    });
  }

  return <IconButton icon="trash-outline" label={t('claims.deleteDraft')} onPress={handlePress} />;
}
