import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { InputSheet, type InputSheetContentProps } from './InputSheet';
import type { SheetProps } from './Sheet';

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
}: TextPromptProps & InputSheetContentProps): ReactElement {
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
}: PropsWithChildren<TextPromptProps>): ReactElement {
  return (
    <InputSheet title={promptProps.title} onClose={promptProps.onClose}>
      {(contentProps) => (
        <>
          <TextPrompt {...promptProps} {...contentProps} />
          {children}
        </>
      )}
    </InputSheet>
  );
}
