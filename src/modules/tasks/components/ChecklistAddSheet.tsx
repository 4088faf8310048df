import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { TextField } from '../../../components/forms/TextField';
import { InputSheet, type InputSheetContentProps } from '../../../components/sheets/InputSheet';
import { createChecklistTextSchema } from '../task-form';

interface ChecklistAddProps {
  /** Resolves to whether the item was saved. If not, its text returns to the field. */
  onAdd: (text: string) => Promise<boolean>;
  onClose: () => void;
}

// The text state lives inside the sheet's portal, which delivers changed props one render late.
function ChecklistAddForm({
  onAdd,
  onClose,
  onDirtyChange,
}: ChecklistAddProps & InputSheetContentProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [lastAddedText, setLastAddedText] = useState<string>();
  useEffect(() => onDirtyChange(text.trim() !== ''), [text, onDirtyChange]);

  function handleTextChange(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  async function addItem(): Promise<boolean> {
    const result = createChecklistTextSchema().safeParse(text);
    if (!result.success) {
      setError(result.error.issues[0]?.message);
      return false;
    }
    // The field is cleared first, so that typing the next item loses no characters.
    setText('');
    const isSaved = await onAdd(result.data);
    if (isSaved) {
      setLastAddedText(result.data);
    } else {
      setText(text);
    }
    return isSaved;
  }

  async function handleDone(): Promise<void> {
    if (text.trim() === '' || (await addItem())) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('tasks.checklist.item')}
        hint={lastAddedText && t('tasks.checklist.added', { text: lastAddedText })}
        error={error}
        value={text}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={handleTextChange}
        onSubmitEditing={addItem}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('tasks.checklist.addAnother')} onPress={addItem} />
        <Button label={t('common.done')} onPress={handleDone} />
      </ButtonRow>
    </>
  );
}

/** Stays open after each item, so that a whole list can be typed in one go. */
export function ChecklistAddSheet(formProps: ChecklistAddProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputSheet title={t('tasks.checklist.addTitle')} onClose={formProps.onClose}>
      {(contentProps) => <ChecklistAddForm {...formProps} {...contentProps} />}
    </InputSheet>
  );
}
