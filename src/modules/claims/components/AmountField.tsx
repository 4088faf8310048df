import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { Input } from '../../../components/forms/Input';
import { CurrencySheet } from '../../../components/sheets/CurrencySheet';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format-numbers';
import { createStyles, sizes, spacing, typography } from '../../../theme';

interface AmountFieldProps {
  value: string;
  error: string | undefined;
  currency: string;
  onChangeText: (text: string) => void;
  onCurrencyChange: (currency: string) => void;
}

// Hermes has no NumberFormat.formatToParts on iOS, so the number is removed from a formatted zero.
function getCurrencySymbol(currency: string): string {
  return formatNumber(0, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .replace(formatNumber(0), '')
    .trim();
}

export function AmountField({
  error,
  currency,
  onCurrencyChange,
  ...inputProps
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const symbol = getCurrencySymbol(currency);
  return (
    <Field error={error}>
      <Card isPadded style={[styles.card, error !== undefined && styles.invalid]}>
        <Text variant="caption" color="textMuted">
          {t('claims.fields.amount')}
        </Text>
        <View style={styles.row}>
          {symbol !== currency && (
            <Text aria-hidden variant="display">
              {symbol}
            </Text>
          )}
          <Input
            {...inputProps}
            aria-label={t('claims.fields.amount')}
            placeholder={formatNumber(0)}
            inputMode="decimal"
            returnKeyType="done"
            autoComplete="off"
            style={styles.input}
          />
          <Chip
            placement="surface"
            label={currency}
            trailingIcon="chevron-down"
            onPress={() => setIsPickingCurrency(true)}
          />
        </View>
      </Card>
      {isPickingCurrency && (
        <CurrencySheet
          value={currency}
          onChange={onCurrencyChange}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingBottom: spacing.md },
  invalid: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: { ...typography.display, minHeight: sizes.control, padding: 0 },
}));
