import { t } from 'i18next';
import type { SearchGroup, SearchResults } from '../../api/search';
import { getFileAppearance } from '../../components/files/file-appearance';
import type { IconTileProps } from '../../components/IconTile';
import type { RECORD_APPEARANCES } from '../../components/record-appearance';
import { formatDay, formatDayAndTime } from '../../i18n/format-dates';
import { formatFileSize, formatMoney } from '../../i18n/format-numbers';
import { joinCaption } from '../../utils/text';

export const SEARCH_GROUPS: SearchGroup[] = [
  'tasks',
  'events',
  'tickets',
  'documents',
  'processes',
  'vehicles',
  'claims',
  'people',
];

export interface ResultRow {
  id: string;
  recordType: keyof typeof RECORD_APPEARANCES | 'person';
  title: string;
  caption: string;
  /** Replaces the record type's icon. */
  appearance?: IconTileProps;
}

export function buildResultRows(
  results: SearchResults,
  getMemberName: (userId: string) => string,
): Record<SearchGroup, ResultRow[]> {
  return {
    tasks: results.tasks.map(({ id, title, status, assigneeId, dueAt }) => ({
      id,
      recordType: 'task',
      title,
      caption: joinCaption(
        t(`tasks.statuses.${status}`),
        assigneeId && getMemberName(assigneeId),
        dueAt && formatDay(dueAt),
      ),
    })),
    events: results.events.map(({ id, title, startAt, startDate, location }) => ({
      id,
      recordType: 'event',
      title,
      caption: joinCaption(startDate ? formatDay(startDate) : formatDayAndTime(startAt), location),
    })),
    tickets: results.tickets.map(({ id, number, customerName, subject, status }) => ({
      id,
      recordType: 'ticket',
      title: subject,
      caption: joinCaption(`#${number}`, customerName, t(`tickets.statuses.${status}`)),
    })),
    documents: results.documents.map(({ id, name, mime, sizeBytes, updatedAt }) => ({
      id,
      recordType: 'document',
      title: name,
      caption: joinCaption(formatFileSize(sizeBytes), formatDay(updatedAt)),
      appearance: getFileAppearance({ name, mime }),
    })),
    processes: results.processes.map(({ id, name, status, startedBy, createdAt }) => ({
      id,
      recordType: 'process',
      title: name,
      caption: joinCaption(
        status === 'running' ? t('search.running') : t(`processes.statuses.${status}`),
        getMemberName(startedBy),
        formatDay(createdAt),
      ),
    })),
    vehicles: results.vehicles.map(({ id, plate, model, isArchived }) => ({
      id,
      recordType: 'vehicle',
      title: plate,
      caption: joinCaption(model, isArchived && t('search.archived')),
    })),
    claims: results.claims.map(({ id, description, amount, currency, status, userId }) => ({
      id,
      recordType: 'claim',
      title: description,
      caption: joinCaption(
        formatMoney(amount, currency),
        t(`claims.statuses.${status}`),
        getMemberName(userId),
      ),
    })),
    people: results.people.map(({ id, displayName, email }) => ({
      id,
      recordType: 'person',
      title: displayName,
      caption: email,
    })),
  };
}
