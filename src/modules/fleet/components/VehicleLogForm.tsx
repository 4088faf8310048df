import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_LOG_TYPES, type VehicleLog } from '../../../api/fleet/vehicle-log-queries';
import {
  buildVehicleLogCreate,
  buildVehicleLogUpdate,
  type VehicleLogInput,
} from '../../../api/fleet/vehicle-log-writes';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { ReceiptField } from '../../../components/files/ReceiptField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { DateRow } from '../../../components/lists/DateRow';
import { CurrencySheet } from '../../../components/sheets/CurrencySheet';
import { useCurrentDomain } from '../../../contexts/domain';
import { useWrites } from '../../../hooks/useWrites';
import { formatIsoDate, parseDate } from '../../../i18n/format-dates';
import { spacing } from '../../../theme';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { LOG_APPEARANCES } from '../fleet-appearance';
import { describeUnlikelyReading, useReadingConfirmation } from '../odometer';
import {
  createLogFormSchema,
  getLogValues,
  getNewLogValues,
  type LogFormValues,
} from '../vehicle-log-form';
import { OdometerField } from './OdometerField';
import { VehicleCard } from './VehicleCard';

interface VehicleLogFormProps {
  vehicle: Vehicle;
  /** The log being edited, unless it is new. */
  log?: VehicleLog;
}

export function VehicleLogForm({ vehicle, log }: VehicleLogFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { defaultCurrency } = useCurrentDomain();
  const { submitForm } = useWrites();
  const confirmReading = useReadingConfirmation();
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);

  async function handleSubmit(input: VehicleLogInput, firstValues: LogFormValues): Promise<void> {
    if (!log || hasStalledCreate(scope, log.id)) {
      return submitForm(buildVehicleLogCreate(scope, vehicle, input), t('fleet.log.toasts.saved'));
    }
    const changes = getChangedFields(createLogFormSchema(firstValues).parse(firstValues), input);
    if (hasChanges(changes)) {
      await submitForm(buildVehicleLogUpdate(log, changes), t('fleet.log.toasts.saved'));
    }
  }

  const form = useForm({
    initialValues: log ? getLogValues(log) : getNewLogValues(vehicle, defaultCurrency),
    schema: createLogFormSchema,
    // A log can be entered days later, so a reading below the vehicle's is not unusual.
    confirmSubmit: async ({ odometerKm }) =>
      odometerKm < vehicle.odometerKm ||
      confirmReading(odometerKm, describeUnlikelyReading(odometerKm, vehicle.odometerKm)),
    onSubmit: handleSubmit,
  });
  const { values, setValues } = form;

  return (
    <FormScreen
      form={form}
      title={log ? t('fleet.log.edit') : t('fleet.log.new')}
      submitLabel={t('common.save')}
    >
      <VehicleCard vehicle={vehicle} />
      <ChipGroup
        placement="background"
        options={VEHICLE_LOG_TYPES.map((value) => ({
          value,
          label: t(`fleet.log.types.${value}`),
          icon: LOG_APPEARANCES[value].icon,
        }))}
        value={values.type}
        onChange={(type) => setValues({ type })}
      />
      <TextField
        {...form.getTextProps('amount')}
        label={t('fleet.log.amount')}
        keyboardType="decimal-pad"
        returnKeyType="done"
        trailing={
          <View style={styles.currency}>
            <Chip
              placement="surface"
              label={values.currency}
              trailingIcon="chevron-down"
              onPress={() => setIsPickingCurrency(true)}
            />
          </View>
        }
      />
      {values.type === 'fuel' && (
        <TextField
          {...form.getTextProps('litres')}
          label={t('fleet.log.litres')}
          hint={t('fleet.log.litresHint')}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      )}
      <OdometerField {...form.getTextProps('odometerKm')} />
      <Card>
        <DateRow
          mode="date"
          label={t('fleet.log.date')}
          value={parseDate(values.date)}
          onChange={(date) => setValues({ date: formatIsoDate(date) })}
        />
      </Card>
      <ReceiptField
        label={t('fleet.log.receipt')}
        receipts={values.receipt ? [values.receipt] : []}
        maxCount={1}
        onChange={([receipt = null]) => setValues({ receipt })}
      />
      <TextField
        {...form.getTextProps('note')}
        label={t('fleet.log.note')}
        placeholder={t('fleet.log.notePlaceholder')}
        multiline
      />
      {isPickingCurrency && (
        <CurrencySheet
          value={values.currency}
          onChange={(currency) => setValues({ currency })}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  currency: { paddingRight: spacing.sm },
});
