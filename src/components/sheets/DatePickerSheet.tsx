import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices, type DatePickerOptions } from '../../device/device-services';
import { Button } from '../Button';
import { Sheet, type SheetProps } from './Sheet';

interface DatePickerSheetProps extends SheetProps, DatePickerOptions {
  onChange: (value: Date) => void;
}

/** Opens the platform's date or time picker while it is mounted. */
export function DatePickerSheet({
  title,
  mode,
  value,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { datePicker } = useDeviceServices();
  const [draftValue, setDraftValue] = useState(value);

  function handleResult(date: Date | null): void {
    onClose();
    if (date) {
      onChange(date);
    }
  }

  const openDialog = useEffectEvent(() => {
    if (datePicker.presentation === 'dialog') {
      void datePicker.pickDate({ mode, value }).then(handleResult);
    }
  });
  useEffect(() => openDialog(), []);

  if (datePicker.presentation === 'dialog') {
    return null;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        <datePicker.InlinePicker
          label={title}
          mode={mode}
          value={draftValue}
          onChange={setDraftValue}
        />
      </View>
      <Button label={t('common.done')} onPress={() => handleResult(draftValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
