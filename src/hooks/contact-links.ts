import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from './toast';

/** Builds a mailto: URL in which the address, subject and body stay text. */
export function buildMailUrl(
  address: string,
  fields: { subject?: string; body?: string } = {},
): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const query = Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `mailto:${recipient}?${query}` : `mailto:${recipient}`;
}

/** Builds an sms: URL in which the body stays text. `phoneNumber` holds only digits and a plus. */
export function buildSmsUrl(phoneNumber: string, body: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`;
}

/** Opens a mailto:, tel: or sms: URL, and says so if the phone has no app for it. */
export async function openContactUrl(url: string): Promise<void> {
  await Linking.openURL(url).catch(() =>
    showToast({ message: t('common.noAppForLink'), isError: true }),
  );
}
