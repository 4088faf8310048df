import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDomain, type Domain } from '../../../api/domains';
import { useAccount } from '../../../api/scope';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { ValueRow } from '../../../components/lists/ValueRow';
import { CurrencySheet } from '../../../components/sheets/CurrencySheet';
import { showErrorToast, showToast } from '../../../hooks/toast';
import { RenameDomainSheet } from './RenameDomainSheet';

export function DomainProperties({ domain }: { domain: Domain }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'currency'>();
  const [pendingCurrency, setPendingCurrency] = useState<string>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function handleCurrencyChange(currency: string): Promise<void> {
    setPendingCurrency(currency);
    await updateDomain(account, domain.id, { defaultCurrency: currency }).then(
      () => showToast({ message: t('administration.currencyChanged', { currency }) }),
      showErrorToast,
    );
    setPendingCurrency(undefined);
  }

  return (
    <Field hint={t('administration.currencyHint')}>
      <Card>
        <ValueRow
          icon="business-outline"
          label={t('administration.name')}
          value={domain.name}
          onPress={() => setOpenSheet('name')}
        />
        <ValueRow
          icon="cash-outline"
          label={t('administration.defaultCurrency')}
          value={pendingCurrency ?? domain.defaultCurrency}
          onPress={pendingCurrency ? undefined : () => setOpenSheet('currency')}
        />
      </Card>
      {openSheet === 'name' && <RenameDomainSheet domain={domain} onClose={closeSheet} />}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={domain.defaultCurrency}
          onChange={handleCurrencyChange}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
