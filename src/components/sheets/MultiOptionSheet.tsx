import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSearchable, OptionList, type Option } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

interface MultiOptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function MultiOptionSheet<Value>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();

  function handlePress(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isTall={isSearchable(options)}
      action={{ label: t('common.done'), onPress: sheetProps.onClose }}
    >
      <OptionList role="checkbox" options={options} selectedValues={values} onPress={handlePress} />
    </Sheet>
  );
}
