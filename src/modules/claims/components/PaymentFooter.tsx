import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim } from '../../../api/claims/claim-queries';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatTotals } from '../claim-totals';
import { useMarkClaimsPaid } from '../useMarkClaimsPaid';

/** The selected claims' total per currency, and the button that marks them paid. */
export function PaymentFooter({ claims }: { claims: Claim[] }): ReactElement {
  const { t } = useTranslation();
  const markClaimsPaid = useMarkClaimsPaid();
  return (
    <>
      <View accessible aria-live="polite" style={styles.summary}>
        <Text color="textMuted">{t('claims.payment.selectedCount', { count: claims.length })}</Text>
        <Text variant="headline" isTabular style={styles.totals}>
          {formatTotals(claims).join(' + ')}
        </Text>
      </View>
      <Button label={t('claims.payment.markPaid')} onPress={() => markClaimsPaid(claims)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totals: { flex: 1, textAlign: 'right' },
});
