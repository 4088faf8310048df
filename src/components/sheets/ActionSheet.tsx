import type { ReactElement } from 'react';
import type { Action } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
  isHidden?: boolean;
}

export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: SheetAction[] }): ReactElement {
  function handlePress(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <Card>
        {actions
          .filter((action) => !action.isHidden)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              leading={
                <Icon name={action.icon} color={action.isDestructive ? 'danger' : 'textMuted'} />
              }
              onPress={() => handlePress(action)}
            />
          ))}
      </Card>
    </Sheet>
  );
}
