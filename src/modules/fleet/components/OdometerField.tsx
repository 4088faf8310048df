import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/forms/TextField';

export function OdometerField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('fleet.odometer.label')}
      keyboardType="number-pad"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
