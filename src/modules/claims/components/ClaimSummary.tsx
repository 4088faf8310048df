import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim } from '../../../api/claims/claim-queries';
import { Card } from '../../../components/Card';
import { MemberValueRow } from '../../../components/lists/MemberValueRow';
import { ValueRow } from '../../../components/lists/ValueRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/format-dates';
import { formatMoney } from '../../../i18n/format-numbers';
import { spacing } from '../../../theme';
import { ClaimStatusBadge } from './ClaimStatusBadge';
import { LinkedTripRow } from './LinkedTripRow';

export function ClaimSummary({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.amountRow}>
          <Text role="heading" variant="display" isTabular selectable>
            {formatMoney(claim.amount, claim.currency)}
          </Text>
          <ClaimStatusBadge status={claim.status} />
        </View>
        <Text variant="rowTitle" selectable>
          {claim.description}
        </Text>
      </View>
      {claim.status === 'submitted' && !claim.hasReviewer && (
        <Notice tone="warning" message={t('claims.noReviewer')} />
      )}
      {claim.status === 'rejected' && (
        <Notice tone="danger" message={t('claims.rejectionReason', { reason: claim.reviewNote })} />
      )}
      {claim.receipts.length === 0 && (
        <Notice
          tone="warning"
          icon="receipt-outline"
          message={t('claims.receiptMissing')}
          action={{
            label: t('common.add'),
            onPress: () => navigation.navigate('ClaimForm', { claimId: claim.id }),
          }}
        />
      )}
      <Card>
        {claim.permissions.canReview && (
          <MemberValueRow label={t('claims.fields.owner')} userId={claim.userId} />
        )}
        <ValueRow
          icon="pricetag-outline"
          label={t('claims.fields.category')}
          value={t(`claims.categories.${claim.category}`)}
        />
        <ValueRow
          icon="calendar-clear-outline"
          label={t('claims.fields.date')}
          value={formatDay(claim.date)}
        />
        {claim.bookingId !== null && <LinkedTripRow bookingId={claim.bookingId} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  heading: { gap: spacing.xs, paddingHorizontal: 2 },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
