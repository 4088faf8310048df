import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Sheet, type SheetProps } from './Sheet';

export interface InputSheetContentProps {
  onDirtyChange: (isDirty: boolean) => void;
}

interface InputSheetProps extends SheetProps {
  children: (props: InputSheetContentProps) => ReactNode;
}

/** A sheet for a field with `autoFocus`. It asks before it discards typed text. */
export function InputSheet({ children, ...sheetProps }: InputSheetProps): ReactElement | null {
  const [isDirty, setIsDirty] = useState(false);
  const [isKeyboardClosing, setIsKeyboardClosing] = useState(KeyboardController.isVisible);

  // A sheet rises on the keyboard's show event, which Android omits when the keyboard stays open.
  useEffect(() => {
    if (isKeyboardClosing) {
      void KeyboardController.dismiss().then(() => setIsKeyboardClosing(false));
    }
  }, [isKeyboardClosing]);

  if (isKeyboardClosing) {
    return null;
  }
  return (
    <Sheet {...sheetProps} isDirty={isDirty}>
      {children({ onDirtyChange: setIsDirty })}
    </Sheet>
  );
}
