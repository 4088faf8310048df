import type { Attendee } from '../../api/events/event-queries';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';
import type { EntryKind } from './calendar-entries';

/** Text in the month and hour grids has fixed cells. The agenda shows it at any size. */
export const GRID_MAX_FONT_SCALE = 1.3;

/** The width of the day view's column of times. */
export const TIME_COLUMN_WIDTH = 64;

export const ENTRY_ICONS: Partial<Record<EntryKind, IconName>> = {
  task: 'checkmark-circle-outline',
  booking: 'car',
};

export const RESPONSE_TONES: Record<Attendee['response'], Tone> = {
  accepted: 'success',
  pending: 'warning',
  declined: 'neutral',
};
