import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updateMemberRole } from '../../../api/administration';
import type { Role } from '../../../api/domains';
import { useDomainScope } from '../../../api/scope';
import { Button } from '../../../components/Button';
import {
  formatTeamNames,
  type DirectoryEntry,
} from '../../../components/directory/directory-entries';
import { useForm } from '../../../components/forms/useForm';
import { Notice } from '../../../components/Notice';
import { OptionList } from '../../../components/sheets/OptionList';
import { useDirectory } from '../../../contexts/domain';
import { showToast } from '../../../hooks/toast';
import { useConfirmation } from '../../../hooks/useConfirmation';

const ROLES: Role[] = ['member', 'manager', 'admin'];
const roleFormSchema = z.object({ role: z.enum(ROLES) });

interface RoleFormProps {
  member: DirectoryEntry;
  onSubmitted: () => void;
}

export function RoleForm({ member, onSubmitted }: RoleFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { activeMembers } = useDirectory();
  const requestConfirmation = useConfirmation();
  const { userId, displayName: name } = member;
  const isSelf = userId === scope.userId;
  const hasOtherAdmin = activeMembers.some(
    (other) => other.role === 'admin' && other.userId !== userId,
  );
  const isLastAdmin = isSelf && !hasOtherAdmin;
  const teamNames = formatTeamNames(
    member.teams.filter((team) => team.managerIds.includes(userId)),
  );
  function confirmSelfDemotion(): Promise<boolean> {
    return requestConfirmation({
      title: t('administration.members.selfDemotionTitle'),
      message: t('administration.members.selfDemotionMessage'),
      confirmLabel: t('administration.members.selfDemotionConfirm'),
    });
  }

  const form = useForm({
    initialValues: { role: member.role },
    schema: roleFormSchema,
    confirmSubmit: isSelf ? confirmSelfDemotion : undefined,
    onSubmit: async ({ role }) => {
      await updateMemberRole(scope, member, role);
      showToast({ message: t(`administration.members.roleChanged.${role}`, { name }) });
      onSubmitted();
    },
  });

  return (
    <>
      <OptionList
        role="radio"
        options={ROLES.map((role) => ({
          value: role,
          label: t(`common.roles.${role}`),
          description: t(`administration.members.roleDescriptions.${role}`),
        }))}
        selectedValues={[form.values.role]}
        onPress={(role) => form.setValues({ role })}
      />
      {isLastAdmin && <Notice tone="info" message={t('errors.last_admin')} />}
      {!isLastAdmin && form.values.role === 'member' && teamNames !== '' && (
        <Notice
          tone="warning"
          message={t('administration.members.managedTeamsWarning', { name, teamNames })}
        />
      )}
      {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
      <Button
        label={t('administration.members.saveRole')}
        isDisabled={isLastAdmin || !form.isDirty}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
