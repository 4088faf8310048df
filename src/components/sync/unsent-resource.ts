import type { NavigationProp } from '@react-navigation/native';
import { t } from 'i18next';
import type { Account } from '../../api/account';
import type { OutboxItem } from '../../offline/outbox-item';
import type { Action } from '../Button';
import type { IconTileProps } from '../IconTile';

export interface RecoveryContext {
  item: OutboxItem;
  account: Account;
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
}

/** How "Unsent changes" presents the items of one resource type. */
export interface UnsentResource extends IconTileProps {
  /** A way to correct a rejected or blocked item, such as reopening a create in its form. */
  getRecoveryAction?: (context: RecoveryContext) => Action | undefined;
}

export type UnsentResources = Record<string, UnsentResource>;

/** The "Edit" action that reopens a create in its form. Other writes have none. */
export function buildEditAction(item: OutboxItem, onPress: () => void): Action | undefined {
  return item.effect === 'create' ? { label: t('common.edit'), onPress } : undefined;
}
