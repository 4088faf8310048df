import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Process } from '../../../api/processes/process-queries';
import { buildProcessCreate } from '../../../api/processes/process-writes';
import type { ProcessTemplate } from '../../../api/processes/template-queries';
import { useDomainScope } from '../../../api/scope';
import { Field } from '../../../components/forms/Field';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useForm } from '../../../components/forms/useForm';
import { Text } from '../../../components/Text';
import { Timeline } from '../../../components/Timeline';
import { useDirectory } from '../../../contexts/domain';
import { useWrites } from '../../../hooks/useWrites';
import {
  createAnswerFormSchema,
  findPrecedingDate,
  getAnswerValues,
  getValueName,
} from '../answer-form';
import { describeApprover } from '../process-steps';
import { AnswerField } from './AnswerField';

interface ProcessFormProps {
  template: ProcessTemplate;
  /** A process whose start the server refused. The form starts with its answers and replaces it. */
  unsentProcess?: Process;
  /** Refetches the template, since a change to it is the usual reason for a refusal. */
  onRefused: () => void;
}

export function ProcessForm({
  template,
  unsentProcess,
  onRefused,
}: ProcessFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const directory = useDirectory();
  const { submitForm } = useWrites();
  const [processId] = useState(() => unsentProcess?.id ?? randomUUID());
  const { name, description, fields, steps } = template;

  async function handleSubmit(data: Process['data']): Promise<void> {
    try {
      await submitForm(
        buildProcessCreate(scope, template, { id: processId, data }),
        t('processes.start.toast'),
      );
    } catch (error) {
      onRefused();
      throw error;
    }
  }

  function openProcess(): void {
    navigation.dispatch(StackActions.replace('ProcessDetail', { processId }));
  }

  const form = useForm({
    initialValues: getAnswerValues(unsentProcess ?? { fields, data: {} }),
    schema: useMemo(() => createAnswerFormSchema(fields), [fields]),
    onSubmit: handleSubmit,
  });
  return (
    <FormScreen
      form={form}
      title={name}
      submitLabel={t('processes.start.submit')}
      onSubmitted={unsentProcess ? undefined : openProcess}
    >
      {Boolean(description) && <Text color="textMuted">{description}</Text>}
      {fields.map((field) => {
        const valueName = getValueName(field);
        return (
          <AnswerField
            key={valueName}
            field={field}
            value={form.values[valueName] ?? ''}
            defaultDate={findPrecedingDate(fields, field, form.values)}
            error={form.getError(valueName)}
            onChange={(value) => form.setValues({ [valueName]: value })}
          />
        );
      })}
      <Field label={t('processTemplates.steps.title')}>
        <Timeline
          entries={steps.map((step) => ({
            key: String(step.order),
            state: 'upcoming',
            title: step.name,
            caption: describeApprover(step, directory, { isOwnProcess: true }),
          }))}
        />
      </Field>
    </FormScreen>
  );
}
