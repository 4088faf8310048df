import type { RecordType } from '../utils/app-links';
import type { IconTileProps } from './IconTile';

export const RECORD_APPEARANCES: Record<RecordType, IconTileProps> = {
  task: { icon: 'checkmark-circle', tone: 'accent' },
  ticket: { icon: 'file-tray', tone: 'info' },
  event: { icon: 'calendar-clear', tone: 'accent' },
  document: { icon: 'document-text', tone: 'info' },
  process: { icon: 'git-network', tone: 'accent' },
  claim: { icon: 'receipt', tone: 'warning' },
  vehicle: { icon: 'car', tone: 'success' },
};
