import type { ProcessField, ProcessTemplate } from '../../api/processes/template-queries';
import type { IconName } from '../Icon';
import type { IconTileProps } from '../IconTile';

export const PROCESS_TILES: Record<ProcessTemplate['icon'], IconTileProps> = {
  general: { icon: 'git-network', tone: 'accent' },
  leave: { icon: 'sunny', tone: 'warning' },
  purchase: { icon: 'cart', tone: 'success' },
  travel: { icon: 'airplane', tone: 'info' },
  access: { icon: 'key', tone: 'accent' },
  document: { icon: 'document-text', tone: 'info' },
};

export const FIELD_TYPE_ICONS: Record<ProcessField['type'], IconName> = {
  text: 'text-outline',
  multiline: 'reader-outline',
  number: 'calculator-outline',
  date: 'calendar-clear-outline',
  choice: 'list-outline',
  boolean: 'toggle-outline',
};
