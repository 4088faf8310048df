import type { components } from '../api/schema.generated';

export type RecordType = components['schemas']['Notification']['recordType'];

export interface RecordReference {
  recordType: RecordType;
  recordId: string;
}

export interface AppLink {
  domainId: string;
  /** Without it, the link opens the domain's notifications. */
  record?: RecordReference;
}

const LINK_PATTERN = /^worklane:\/\/domains\/([\w-]+)\/([a-z]+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/;

const RECORD_TYPES_BY_COLLECTION = new Map<string, RecordType>([
  ['tasks', 'task'],
  ['tickets', 'ticket'],
  ['events', 'event'],
  ['documents', 'document'],
  ['processes', 'process'],
  ['claims', 'claim'],
  ['vehicles', 'vehicle'],
]);

/** Parses `worklane://domains/<domainId>/<collection>/<id>` or `…/<domainId>/notifications`. */
export function parseAppLink(url: string): AppLink | undefined {
  const [, domainId, collection, recordId] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  if (!domainId || !collection) {
    return undefined;
  }
  if (collection === 'notifications') {
    return { domainId };
  }
  const recordType = RECORD_TYPES_BY_COLLECTION.get(collection);
  return recordType && recordId ? { domainId, record: { recordType, recordId } } : undefined;
}

export function buildEventLink(domainId: string, eventId: string): string {
  return `worklane://domains/${domainId}/events/${eventId}`;
}
