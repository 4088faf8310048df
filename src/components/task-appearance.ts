import type { Task } from '../api/tasks/task-queries';
import type { IconTileProps } from './IconTile';
import type { Tone } from '../theme';

export const PRIORITY_TONES: Record<Task['priority'], Tone> = {
  low: 'neutral',
  normal: 'info',
  high: 'warning',
  urgent: 'danger',
};

export const STATUS_APPEARANCES: Record<Task['status'], IconTileProps> = {
  todo: { icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { icon: 'contrast', tone: 'info' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};
