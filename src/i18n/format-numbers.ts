import { t } from 'i18next';
import { getDeviceLocale } from '../device/locale';

const BYTES_PER_KILOBYTE = 1024;

const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const { languageTag } = getDeviceLocale();
  const cacheKey = JSON.stringify([languageTag, options]);
  const formatter = formatters.get(cacheKey) ?? new Intl.NumberFormat(languageTag, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(value);
}

/** Formats a decimal string. A fraction is always shown, even where the locale would round it. */
export function formatMoney(amount: string, currency: string): string {
  const value = Number(amount);
  return formatNumber(value, {
    style: 'currency',
    currency,
    ...(!Number.isInteger(value) && { minimumFractionDigits: 2 }),
  });
}

/** A decimal string as the initial text of a number field. */
export function formatNumberInput(decimalText: string): string {
  return decimalText.replace('.', getDeviceLocale().decimalSeparator === ',' ? ',' : '.');
}

export function formatFileSize(sizeBytes: number): string {
  const sizeKilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return sizeKilobytes < 1000
    ? t('files.kilobytes', { size: formatNumber(sizeKilobytes) })
    : t('files.megabytes', {
        size: formatNumber(sizeKilobytes / BYTES_PER_KILOBYTE, { maximumFractionDigits: 1 }),
      });
}
