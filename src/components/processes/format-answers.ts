import { t } from 'i18next';
import type { Process } from '../../api/processes/process-queries';
import type { ProcessField } from '../../api/processes/template-queries';
import { formatDay } from '../../i18n/format-dates';
import { formatNumber } from '../../i18n/format-numbers';
import { countDecimals } from '../../utils/parse-number';
import { joinCaption } from '../../utils/text';

const SUMMARY_ANSWER_COUNT = 3;

export interface FormattedAnswer {
  field: ProcessField;
  text: string;
}

function formatAnswer({ type }: ProcessField, value: string | boolean): string {
  if (typeof value === 'boolean') {
    return value ? t('processes.yes') : t('processes.no');
  }
  if (type === 'number') {
    return formatNumber(Number(value), { minimumFractionDigits: countDecimals(value) });
  }
  return type === 'date' ? formatDay(value) : value;
}

/** The answered fields in the form's order, with their answers in the device's locale. */
export function formatAnswers({ fields, data }: Process): FormattedAnswer[] {
  return fields.flatMap((field) => {
    const value = data[field.key] ?? null;
    return value === null ? [] : { field, text: formatAnswer(field, value) };
  });
}

/** One line that tells a process apart from others of its template. */
export function summarizeAnswers(process: Process): string {
  const texts = formatAnswers(process)
    // "Yes" and "No" say nothing without their label.
    .filter(({ field }) => field.type !== 'boolean')
    .slice(0, SUMMARY_ANSWER_COUNT)
    .map(({ text }) => text.replace(/\s*\n\s*/g, ' '));
  return joinCaption(...texts);
}
