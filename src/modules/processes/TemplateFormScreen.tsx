import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProcessTemplate } from '../../api/processes/template-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { TemplateForm } from './components/TemplateForm';
import type { ProcessRoutes } from './routes';
import { getTemplateValues } from './template-form';
import { getPresetValues } from './template-presets';

function ExistingTemplateForm({ templateId }: { templateId: string }): ReactElement {
  const { t } = useTranslation();
  const templateQuery = useProcessTemplate(templateId);
  const template = useLastDefined(templateQuery.data);
  return template ? (
    <TemplateForm template={template} initialValues={getTemplateValues(template)} />
  ) : (
    <FallbackScreen title={t('processTemplates.editTemplate')} query={templateQuery} />
  );
}

export function TemplateFormScreen({
  route: { params },
}: StaticScreenProps<ProcessRoutes['ProcessTemplateForm']>): ReactElement {
  return 'templateId' in params ? (
    <ExistingTemplateForm templateId={params.templateId} />
  ) : (
    <TemplateForm initialValues={getPresetValues(params.presetName)} />
  );
}
