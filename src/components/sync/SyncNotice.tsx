import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordOutboxItems } from '../../api/outbox';
import { useIsOnline } from '../../api/scope';
import { describeFailure } from '../../i18n/describe-failure';
import { spacing } from '../../theme';
import { Notice } from '../Notice';

/** The pending or rejected notice at the top of a record's detail screen. */
export function SyncNotice({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useRecordOutboxItems(recordId);
  const stalledItem = items.find((item) => item.state !== 'pending');
  // A write on its first attempt gets no notice, which would shift the layout for a moment.
  const isDelayed = items.some((item) => !isOnline || item.attempts > 0);

  if (stalledItem) {
    const reason =
      stalledItem.state === 'rejected' && stalledItem.lastError
        ? describeFailure(stalledItem.lastError)
        : t('sync.blockedReason');
    return (
      <View style={styles.container}>
        <Notice
          tone="danger"
          message={t('sync.rejectedNotice', { reason })}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('UnsentChanges') }}
        />
      </View>
    );
  }
  return isDelayed ? (
    <View style={styles.container}>
      <Notice tone="neutral" icon="cloud-upload-outline" message={t('sync.pendingNotice')} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.lg },
});
