import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../api/claims/claim-queries';
import { buildClaimDelete } from '../../../api/claims/claim-writes';
import { IconButton } from '../../../components/IconButton';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useWrites } from '../../../hooks/useWrites';

export function DeleteDraftButton({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('claims.deleteTitle'),
      message: t('claims.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      navigation.goBack();
      await queueAction(buildClaimDelete(claim), t('claims.toasts.deleted'));
    }
  }

  return <IconButton icon="trash-outline" label={t('claims.deleteDraft')} onPress={handlePress} />;
}
