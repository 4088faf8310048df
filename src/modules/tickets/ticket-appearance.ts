import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import type { Ticket } from '../../api/tickets/ticket-queries';
import type { IconTileProps } from '../../components/IconTile';

export const STATUS_APPEARANCES: Record<Ticket['status'], IconTileProps> = {
  new: { icon: 'sparkles', tone: 'accent' },
  open: { icon: 'chatbubble-ellipses', tone: 'info' },
  waiting: { icon: 'hourglass', tone: 'warning' },
  resolved: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'archive', tone: 'neutral' },
};

/** "now", "12 min", "3 h" or "4 d". */
export function formatAge(instant: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount >= minutesInDay) {
    return t('tickets.age.days', { count: Math.floor(minuteCount / minutesInDay) });
  }
  if (minuteCount >= minutesInHour) {
    return t('tickets.age.hours', { count: Math.floor(minuteCount / minutesInHour) });
  }
  return minuteCount >= 1 ? t('tickets.age.minutes', { count: minuteCount }) : t('tickets.age.now');
}
