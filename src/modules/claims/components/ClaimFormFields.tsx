import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CLAIM_CATEGORIES } from '../../../api/claims/claim-queries';
import { LIMITS } from '../../../api/limits';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { ReceiptField } from '../../../components/files/ReceiptField';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import type { Form } from '../../../components/forms/useForm';
import { DateRow } from '../../../components/lists/DateRow';
import { ValueRow } from '../../../components/lists/ValueRow';
import { formatIsoDate, parseDate } from '../../../i18n/format-dates';
import { CATEGORY_APPEARANCES } from '../claim-appearance';
import type { ClaimFormValues } from '../claim-form';
import { AmountField } from './AmountField';
import { LinkedTripRow } from './LinkedTripRow';
import { TripSheet } from './TripSheet';

export function ClaimFormFields({ form }: { form: Form<ClaimFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [isPickingTrip, setIsPickingTrip] = useState(false);
  const { values } = form;
  const categoryOptions = CLAIM_CATEGORIES.map((value) => ({
    value,
    label: t(`claims.categories.${value}`),
    icon: CATEGORY_APPEARANCES[value].icon,
  }));

  return (
    <>
      <AmountField
        {...form.getTextProps('amount')}
        currency={values.currency}
        onCurrencyChange={(currency) => form.setValues({ currency })}
      />
      <ReceiptField
        label={t('claims.fields.receipts')}
        error={form.getError('receipts')}
        receipts={values.receipts}
        maxCount={LIMITS.attachmentCount}
        onChange={(receipts) => form.setValues({ receipts })}
      />
      <Field label={t('claims.fields.category')} error={form.getError('category')}>
        <ChipGroup
          placement="background"
          options={categoryOptions}
          value={values.category}
          onChange={(category) => form.setValues({ category })}
        />
      </Field>
      <TextField
        {...form.getTextProps('description')}
        label={t('claims.fields.description')}
        placeholder={t('claims.form.descriptionPlaceholder')}
        isWrapping
        returnKeyType="done"
      />
      <Card>
        <DateRow
          mode="date"
          label={t('claims.fields.date')}
          value={parseDate(values.date)}
          onChange={(date) => form.setValues({ date: formatIsoDate(date) })}
        />
        {values.bookingId ? (
          <LinkedTripRow bookingId={values.bookingId} onPress={() => setIsPickingTrip(true)} />
        ) : (
          <ValueRow
            icon="car-outline"
            label={t('claims.fields.trip')}
            value={t('claims.trip.none')}
            valueColor="textMuted"
            onPress={() => setIsPickingTrip(true)}
          />
        )}
      </Card>
      {isPickingTrip && (
        <TripSheet
          value={values.bookingId}
          onChange={(bookingId) => form.setValues({ bookingId })}
          onClose={() => setIsPickingTrip(false)}
        />
      )}
    </>
  );
}
