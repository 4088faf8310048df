import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Vehicle } from '../../../api/fleet/vehicle-queries';
import {
  buildVehicleCreate,
  buildVehicleUpdate,
  type VehicleInput,
} from '../../../api/fleet/vehicle-writes';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { createVehicleFormSchema, getVehicleValues, type VehicleFormValues } from '../vehicle-form';
import { OdometerField } from './OdometerField';

/** Edits `vehicle`, or adds one. */
export function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const modelRef = useRef<TextInput>(null);
  const odometerRef = useRef<TextInput>(null);
  const schema = createVehicleFormSchema();

  async function handleSubmit(input: VehicleInput, firstValues: VehicleFormValues): Promise<void> {
    if (!vehicle || hasStalledCreate(scope, vehicle.id)) {
      return submitForm(buildVehicleCreate(scope, input), t('fleet.vehicle.toasts.created'));
    }
    const changes = getChangedFields(schema.parse(firstValues), input);
    if (hasChanges(changes)) {
      await submitForm(buildVehicleUpdate(vehicle, changes), t('fleet.vehicle.toasts.saved'));
    }
  }

  const form = useForm({
    initialValues: getVehicleValues(vehicle),
    schema,
    onSubmit: handleSubmit,
  });
  return (
    <FormScreen
      form={form}
      title={vehicle ? t('fleet.vehicle.edit') : t('fleet.vehicle.new')}
      submitLabel={vehicle ? t('common.save') : t('fleet.vehicle.add')}
    >
      <TextField
        {...form.getTextProps('plate')}
        label={t('fleet.vehicle.plate')}
        autoFocus={!vehicle}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => modelRef.current?.focus()}
      />
      <TextField
        {...form.getTextProps('model')}
        ref={modelRef}
        label={t('fleet.vehicle.model')}
        placeholder={t('fleet.vehicle.modelPlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => odometerRef.current?.focus()}
      />
      <OdometerField {...form.getTextProps('odometerKm')} ref={odometerRef} />
    </FormScreen>
  );
}
