import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { APPROVER_ROLES, type ProcessStep } from '../../../api/processes/template-queries';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { IconTile, type IconTileProps } from '../../../components/IconTile';
import { ValueRow } from '../../../components/lists/ValueRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { buildMemberOptions } from '../../../components/sheets/member-options';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useDirectory } from '../../../contexts/domain';
import { describeApprover } from '../process-steps';
import { createStepFormSchema } from '../template-form';
import { OrderedListEditor } from './OrderedListEditor';

// The template's schema renumbers `order` on submit.
const BLANK_STEP: ProcessStep = { order: 1, name: '', approverRole: 'manager', approverId: null };

const ROLE_TILES: Record<ProcessStep['approverRole'], IconTileProps> = {
  manager: { icon: 'briefcase', tone: 'info' },
  admin: { icon: 'shield-checkmark', tone: 'accent' },
  member: { icon: 'people', tone: 'success' },
};

interface StepFormProps {
  step: ProcessStep;
  onSave: (step: ProcessStep) => void;
}

interface StepListEditorProps {
  steps: ProcessStep[];
  error: string | undefined;
  onChange: (steps: ProcessStep[]) => void;
}

function StepForm({ step, onSave }: StepFormProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    initialValues: step,
    schema: createStepFormSchema(),
    onSubmit: async (savedStep) => onSave(savedStep),
  });
  const roleOptions = APPROVER_ROLES.map((role) => ({
    value: role,
    label: t(`processes.roles.${role}`),
    description: t(`processTemplates.steps.roleDescriptions.${role}`),
    leading: <IconTile {...ROLE_TILES[role]} />,
  }));

  function handleApproverChange(roleOrUserId: string): void {
    const approverRole = APPROVER_ROLES.find((role) => role === roleOrUserId);
    form.setValues(
      approverRole ? { approverRole, approverId: null } : { approverId: roleOrUserId },
    );
  }

  return (
    <>
      <TextField
        {...form.getTextProps('name')}
        label={t('processTemplates.steps.name')}
        placeholder={t('processTemplates.steps.namePlaceholder')}
        autoFocus={step.name === ''}
        returnKeyType="done"
      />
      <Card>
        <ValueRow
          icon="person-outline"
          label={t('processTemplates.steps.approver')}
          value={describeApprover(form.values, directory)}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <Button label={t('common.done')} onPress={form.submit} />
      {isPickerOpen && (
        <OptionSheet
          title={t('processTemplates.steps.approver')}
          options={[...roleOptions, ...buildMemberOptions(directory.activeMembers)]}
          value={form.values.approverId ?? form.values.approverRole}
          onChange={handleApproverChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function StepListEditor({ steps, error, onChange }: StepListEditorProps): ReactElement {
  const directory = useDirectory();
  return (
    <OrderedListEditor
      listName="steps"
      items={steps}
      maxCount={LIMITS.templateStepCount}
      error={error}
      getRowProps={(step) => ({
        title: step.name,
        subtitle: describeApprover(step, directory),
        leading: step.approverId ? (
          <MemberAvatar userId={step.approverId} />
        ) : (
          <IconTile {...ROLE_TILES[step.approverRole]} />
        ),
      })}
      renderForm={(step, onSave) => <StepForm step={step ?? BLANK_STEP} onSave={onSave} />}
      onChange={onChange}
    />
  );
}
