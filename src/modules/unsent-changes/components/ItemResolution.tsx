import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { discardOutboxItem, retryOutboxItem } from '../../../api/outbox';
import { useAccount } from '../../../api/scope';
import { Button, type Action } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../hooks/toast';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { describeFailure } from '../../../i18n/describe-failure';
import { findDependents } from '../../../offline/outbox-dependencies';
import type { OutboxItem } from '../../../offline/outbox-item';
import { spacing } from '../../../theme';
import { getOperationLabel } from '../describe-item';

interface ItemResolutionProps {
  item: OutboxItem;
  recoveryAction: Action | undefined;
}

/** Says why an item is not being applied, and offers the ways to resolve that. */
export function ItemResolution({ item, recoveryAction }: ItemResolutionProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const reasons = {
    rejected: item.lastError && describeFailure(item.lastError),
    blocked: t('sync.blockedReason'),
    pending: t('sync.failingReason'),
  };
  const retryAction =
    item.state === 'blocked'
      ? undefined
      : {
          label: t('common.tryAgain'),
          onPress: () => retryOutboxItem(account, item).catch(showErrorToast),
        };
  const mainAction = recoveryAction ?? retryAction;

  async function handleDiscard(): Promise<void> {
    const dependentLines = findDependents(account.outbox.getItems(), [item.id]).map(
      (dependent) => `• ${getOperationLabel(dependent)}: ${dependent.title}`,
    );
    const lines = [
      t('sync.discardMessage', { title: item.title }),
      ...(dependentLines.length > 0 ? [t('sync.discardDependents'), ...dependentLines] : []),
    ];
    if (
      await requestConfirmation({
        title: t('sync.discardTitle'),
        message: lines.join('\n'),
        confirmLabel: t('common.discard'),
      })
    ) {
      await discardOutboxItem(account, item).catch(showErrorToast);
    }
  }

  return (
    <View style={styles.container}>
      <Text>{reasons[item.state]}</Text>
      <ButtonRow>
        <Button variant="danger" label={t('common.discard')} onPress={handleDiscard} />
        {mainAction && <Button variant="secondary" {...mainAction} />}
      </ButtonRow>
      {recoveryAction && retryAction && (
        <Button variant="text" {...retryAction} style={styles.retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: 14 },
  retry: { marginVertical: -spacing.sm },
});
