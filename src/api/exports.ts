import { randomUUID } from 'expo-crypto';
import { getDeviceLocale } from '../device/locale';
import { buildRequest } from './request';
import type { DomainScope } from './scope';

export const EXPORT_TYPES = ['claims', 'trips'] as const;

export interface ExportInput {
  type: (typeof EXPORT_TYPES)[number];
  from: string;
  to: string;
}

/** Downloads a CSV export in the device's time zone and number format. */
export async function downloadExport(
  { account, domainId }: DomainScope,
  { type, from, to }: ExportInput,
): Promise<{ uri: string; name: string }> {
  const { timeZone, decimalSeparator } = getDeviceLocale();
  const query = {
    from,
    to,
    timeZone,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  } as const;
  const { url } = buildRequest('get', `/domains/{domainId}/exports/${type}`, {
    path: { domainId },
    query,
  });
  const name = `${type}-${from}-${to}.csv`;
  const uri = await account.files.downloadToCache(
    domainId,
    `${url}?${new URLSearchParams(query)}`,
    { storageKey: randomUUID(), name },
    {},
  );
  return { uri, name };
}
