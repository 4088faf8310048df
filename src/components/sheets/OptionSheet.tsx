import type { ReactElement } from 'react';
import { isSearchable, OptionList, type Option } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value?: Value;
  /** Not called when the current value is chosen again. */
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function handlePress(selectedValue: Value): void {
    sheetProps.onClose();
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  return (
    <Sheet {...sheetProps} isTall={isSearchable(options)}>
      <OptionList role="radio" options={options} selectedValues={[value]} onPress={handlePress} />
    </Sheet>
  );
}
