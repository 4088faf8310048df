import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { ListRow } from '../../../components/lists/ListRow';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { Sheet } from '../../../components/sheets/Sheet';

interface OrderedListEditorProps<Item> {
  /** Selects the editor's texts. */
  listName: 'fields' | 'steps';
  items: Item[];
  maxCount: number;
  error?: string;
  getRowProps: (item: Item) => { title: string; subtitle: string; leading: ReactNode };
  /** Renders the sheet's form. `item` is undefined for a new one. */
  renderForm: (item: Item | undefined, onSave: (item: Item) => void) => ReactElement;
  onChange: (items: Item[]) => void;
}

function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(toIndex, 0, ...movedItems);
  return reorderedItems;
}

/** Adds, edits, reorders and removes a template's fields or steps. */
export function OrderedListEditor<Item>({
  listName,
  items,
  maxCount,
  error,
  getRowProps,
  renderForm,
  onChange,
}: OrderedListEditorProps<Item>): ReactElement {
  const { t } = useTranslation();
  // It equals `items.length` while an item is being added.
  const [editedIndex, setEditedIndex] = useState<number>();
  const addLabel = t(`processTemplates.${listName}.add`);
  const isFull = items.length >= maxCount;

  function handleSave(index: number, item: Item): void {
    onChange([...items.slice(0, index), item, ...items.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  function buildActions(index: number): SheetAction[] {
    return [
      { icon: 'pencil-outline', label: t('common.edit'), onPress: () => setEditedIndex(index) },
      {
        icon: 'arrow-up-outline',
        label: t('processTemplates.moveUp'),
        isHidden: index === 0,
        onPress: () => onChange(moveItem(items, index, index - 1)),
      },
      {
        icon: 'arrow-down-outline',
        label: t('processTemplates.moveDown'),
        isHidden: index === items.length - 1,
        onPress: () => onChange(moveItem(items, index, index + 1)),
      },
      {
        icon: 'trash-outline',
        label: t('common.remove'),
        isDestructive: true,
        onPress: () => onChange(items.filter((_item, itemIndex) => itemIndex !== index)),
      },
    ];
  }

  return (
    <Field
      label={t(`processTemplates.${listName}.title`)}
      hint={isFull ? t('errors.limit_exceeded', { limit: maxCount }) : undefined}
      error={error}
    >
      {items.length > 0 && (
        <Card>
          {items.map(getRowProps).map((rowProps, index) => (
            <ListRow
              key={index}
              {...rowProps}
              control={
                <ActionMenu placement="row" title={rowProps.title} actions={buildActions(index)} />
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </Card>
      )}
      {!isFull && (
        <Button
          variant="secondary"
          icon="add"
          label={addLabel}
          onPress={() => setEditedIndex(items.length)}
        />
      )}
      {editedIndex !== undefined && (
        <Sheet
          title={editedIndex < items.length ? t(`processTemplates.${listName}.edit`) : addLabel}
          onClose={() => setEditedIndex(undefined)}
        >
          {renderForm(items[editedIndex], (item) => handleSave(editedIndex, item))}
        </Sheet>
      )}
    </Field>
  );
}
