import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim } from '../../../api/claims/claim-queries';
import { IconCaption } from '../../../components/IconCaption';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { formatDay } from '../../../i18n/format-dates';
import { formatMoney } from '../../../i18n/format-numbers';
import type { Synced } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { CATEGORY_APPEARANCES } from '../claim-appearance';
import { ClaimStatusBadge } from './ClaimStatusBadge';

interface ClaimRowProps {
  claim: Synced<Claim>;
  isOwnerShown?: boolean;
  isStatusShown?: boolean;
  /** Makes the row selectable. It takes the space of the category icon. */
  checkbox?: ReactNode;
}

export const ClaimRow = memo(function ClaimRow({
  claim,
  isOwnerShown,
  isStatusShown,
  checkbox,
}: ClaimRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMemberName } = useDirectory();
  const caption = joinCaption(
    isOwnerShown ? getMemberName(claim.userId) : t(`claims.categories.${claim.category}`),
    formatDay(claim.date),
  );
  return (
    <ListRow
      title={claim.description}
      subtitle={
        <>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
          {claim.receipts.length === 0 && (
            <IconCaption
              icon="receipt-outline"
              color="warning"
              text={t('claims.receiptCount', { count: 0 })}
            />
          )}
          <SyncMark state={claim.syncState} />
        </>
      }
      leading={!checkbox && <IconTile {...CATEGORY_APPEARANCES[claim.category]} />}
      trailing={
        <View style={styles.trailing}>
          <Text weight="semibold" isTabular>
            {formatMoney(claim.amount, claim.currency)}
          </Text>
          {isStatusShown && <ClaimStatusBadge status={claim.status} />}
        </View>
      }
      control={checkbox}
      onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
});
