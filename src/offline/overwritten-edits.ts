import type { OutboxItem } from './outbox-item';

function omitFields(values: unknown, omittedValues: unknown): object {
  const omittedFields = Object.keys(omittedValues ?? {});
  return Object.fromEntries(
    Object.entries(values ?? {}).filter(([field]) => !omittedFields.includes(field)),
  );
}

/** Returns the earlier, rejected items that set fields of the same resource as `sentItem`. */
export function findRejectedEdits(items: OutboxItem[], sentItem: OutboxItem): OutboxItem[] {
  const { method, url } = sentItem.payload;
  if (method !== 'patch' && method !== 'put') {
    return [];
  }
  return items.filter(
    ({ state, sequence, payload }) =>
      state === 'rejected' &&
      sequence < sentItem.sequence &&
      payload.method === method &&
      payload.url === url,
  );
}

/** Returns `edit` without the fields that `sentItem` has set since, or undefined if none is left. */
export function omitOverwrittenFields(
  edit: OutboxItem,
  sentItem: OutboxItem,
): OutboxItem | undefined {
  const data = omitFields(edit.payload.data, sentItem.payload.data);
  if (Object.keys(data).length === 0) {
    return undefined;
  }
  return {
    ...edit,
    payload: { ...edit.payload, data },
    patch: omitFields(edit.patch, sentItem.patch),
  };
}
