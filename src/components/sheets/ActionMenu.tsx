import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface ActionMenuProps {
  title: string;
  actions: SheetAction[];
  placement: 'header' | 'row';
}

/** A "more" button with its action sheet. It renders nothing when every action is hidden. */
export function ActionMenu({ title, actions, placement }: ActionMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.every((action) => action.isHidden)) {
    return null;
  }
  return (
    <>
      {placement === 'header' ? (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          color="textMuted"
          label={t('common.actionsFor', { name: title })}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
