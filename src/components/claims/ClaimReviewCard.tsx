import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim } from '../../api/claims/claim-queries';
import { useDirectory } from '../../contexts/domain';
import { formatDay } from '../../i18n/format-dates';
import { formatMoney } from '../../i18n/format-numbers';
import type { Synced } from '../../offline/pending-overlay';
import { spacing } from '../../theme';
import { joinCaption } from '../../utils/text';
import { IconCaption } from '../IconCaption';
import { ListRow } from '../lists/ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { SyncMark } from '../sync/SyncMark';
import { Text } from '../Text';
import { ClaimDecisionButtons } from './ClaimDecisionButtons';
import { ReceiptThumbnails } from './ReceiptThumbnails';

/** A submitted claim with enough to decide it. The enclosing Card or CardList draws its frame. */
export function ClaimReviewCard({ claim }: { claim: Synced<Claim> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getMemberName } = useDirectory();
  return (
    <View>
      <ListRow
        title={getMemberName(claim.userId)}
        subtitle={joinCaption(t(`claims.categories.${claim.category}`), formatDay(claim.date))}
        leading={<MemberAvatar userId={claim.userId} />}
        trailing={
          <Text variant="headline" isTabular>
            {formatMoney(claim.amount, claim.currency)}
          </Text>
        }
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
      />
      <View style={styles.body}>
        <View style={styles.details}>
          <ReceiptThumbnails receipts={claim.receipts} size="small" />
          <View style={styles.texts}>
            <Text numberOfLines={3}>{claim.description}</Text>
            {claim.bookingId !== null && (
              <IconCaption icon="car-outline" text={t('claims.trip.linked')} />
            )}
            <SyncMark state={claim.syncState} />
          </View>
        </View>
        <ClaimDecisionButtons claim={claim} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: 14 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexBasis: '50%', gap: 2 },
});
