import type { StaticScreenProps } from '@react-navigation/native';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { downloadExport, EXPORT_TYPES, type ExportInput } from '../../api/exports';
import { useDomainScope } from '../../api/scope';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { useForm } from '../../components/forms/useForm';
import { DateRow } from '../../components/lists/DateRow';
import { useDeviceServices } from '../../device/device-services';
import { formatIsoDate, parseDate } from '../../i18n/format-dates';
import type { ExportRoutes } from './routes';

const PERIODS = ['thisMonth', 'lastMonth'] as const;

function getPeriodRange(period: (typeof PERIODS)[number]): Omit<ExportInput, 'type'> {
  const month = subMonths(new Date(), period === 'lastMonth' ? 1 : 0);
  return { from: formatIsoDate(startOfMonth(month)), to: formatIsoDate(endOfMonth(month)) };
}

export function ExportScreen({ route }: StaticScreenProps<ExportRoutes['Export']>): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { shareFile } = useDeviceServices();
  const form = useForm({
    initialValues: { type: route.params.type, ...getPeriodRange('thisMonth') },
    schema: z
      .object({ type: z.enum(EXPORT_TYPES), from: z.string(), to: z.string() })
      .refine((range) => range.from <= range.to, {
        path: ['to'],
        message: t('csvExport.rangeInvalid'),
      }),
    onSubmit: async (input) => {
      const { uri, name } = await downloadExport(scope, input);
      await shareFile(uri, name);
    },
  });
  const { type, from, to } = form.values;
  const selectedPeriod = PERIODS.find(
    (period) => getPeriodRange(period).from === from && getPeriodRange(period).to === to,
  );

  return (
    // The choices aren't data that could be lost, so leaving doesn't ask.
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t('csvExport.title')}
      submitLabel={t('csvExport.submit')}
    >
      <Field label={t('csvExport.content')} hint={t(`csvExport.hints.${type}`)}>
        <ChipGroup
          placement="background"
          options={EXPORT_TYPES.map((value) => ({ value, label: t(`csvExport.types.${value}`) }))}
          value={type}
          onChange={(value) => form.setValues({ type: value })}
        />
      </Field>
      <Field label={t('csvExport.period')} error={form.getError('to')}>
        <ChipGroup
          placement="background"
          options={PERIODS.map((value) => ({ value, label: t(`csvExport.${value}`) }))}
          value={selectedPeriod ?? null}
          onChange={(period) => form.setValues(getPeriodRange(period))}
        />
        <Card>
          <DateRow
            label={t('csvExport.from')}
            mode="date"
            value={parseDate(from)}
            onChange={(date) => form.setValues({ from: formatIsoDate(date) })}
          />
          <DateRow
            label={t('csvExport.to')}
            mode="date"
            value={parseDate(to)}
            isInvalid={to < from}
            onChange={(date) => form.setValues({ to: formatIsoDate(date) })}
          />
        </Card>
      </Field>
    </FormScreen>
  );
}
