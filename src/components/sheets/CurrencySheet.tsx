import { data as currencies } from 'currency-codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from './OptionSheet';

const COMMON_CODES = ['EUR', 'USD', 'GBP', 'CHF'];

interface CurrencySheetProps {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const namesByCode = new Map(currencies.map(({ code, currency }) => [code, currency]));
  const codes = new Set([props.value, ...COMMON_CODES, ...namesByCode.keys()]);
  const options = [...codes].map((code) => ({
    value: code,
    label: code,
    description: namesByCode.get(code),
  }));
  return <OptionSheet {...props} title={t('common.currency')} options={options} />;
}
