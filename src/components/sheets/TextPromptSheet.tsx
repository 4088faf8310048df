import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { Sheet, type SheetProps } from './Sheet';

interface TextPromptProps extends SheetProps {
  field: TextFieldProps;
  initialText?: string;
  schema: z.ZodType<string>;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it throws. */
  onSubmit: (text: string) => Promise<unknown>;
}

// The text state lives inside the sheet's portal, which delivers changed props one render late.
function TextPrompt({
  field,
  initialText = '',
  schema,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  onDirtyChange,
}: TextPromptProps & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
  const form = useForm({
    initialValues: { text: initialText },
    schema: z.object({ text: schema }),
    onSubmit: async ({ text }) => {
      await onSubmit(text);
      onClose();
    },
  });
  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  return (
    <>
      <TextField
        autoFocus
        {...(!field.multiline && { returnKeyType: 'done', onSubmitEditing: form.submit })}
        {...field}
        {...form.getTextProps('text')}
        error={form.getError('text') ?? form.submitError}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

/** A sheet that asks for one validated text. */
export function TextPromptSheet({
  children,
  ...promptProps
}: PropsWithChildren<TextPromptProps>): ReactElement | null {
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
    <Sheet title={promptProps.title} isDirty={isDirty} onClose={promptProps.onClose}>
      <TextPrompt {...promptProps} onDirtyChange={setIsDirty} />
      {children}
    </Sheet>
  );
}
