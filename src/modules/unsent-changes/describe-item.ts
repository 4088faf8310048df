import { t } from 'i18next';
import type { OperationName } from '../../i18n/en';
import { formatTimeAgo } from '../../i18n/format-dates';
import type { OutboxItem } from '../../offline/outbox-item';
import { joinCaption } from '../../utils/text';

export function getOperationLabel(item: OutboxItem): string {
  // `queueWrite` accepts only an OperationName; the outbox stores it as a string.
  return t(`operations.${item.op as OperationName}`);
}

export function buildItemCaption(
  item: OutboxItem,
  now: Date,
  otherDomainName: string | undefined,
): string {
  return joinCaption(
    getOperationLabel(item),
    item.subtitle,
    otherDomainName,
    formatTimeAgo(item.createdAt, now),
  );
}
