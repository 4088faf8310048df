import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createTeam, updateTeam } from '../../../api/administration';
import type { Team } from '../../../api/directory';
import { useDomainScope } from '../../../api/scope';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useForm } from '../../../components/forms/useForm';
import { useDirectory } from '../../../contexts/domain';
import { showToast } from '../../../hooks/toast';
import { createTeamFormSchema, getTeamChanges, type TeamFormValues } from '../team-form';
import { ConnectionNotice } from './ConnectionNotice';
import { TeamUsersField } from './TeamUsersField';

/** Edits `team`, or creates a team when it is undefined. */
export function TeamForm({ team }: { team: Team | undefined }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { activeMembers } = useDirectory();

  async function handleSubmit(values: TeamFormValues, firstValues: TeamFormValues): Promise<void> {
    if (team) {
      await updateTeam(scope, team.id, getTeamChanges(firstValues, values));
      showToast({ message: t('administration.teams.saved') });
    } else {
      await createTeam(scope, values);
      showToast({ message: t('administration.teams.created') });
    }
  }

  const form = useForm<TeamFormValues, TeamFormValues>({
    initialValues: team ?? { id: randomUUID(), name: '', managerIds: [], memberIds: [] },
    schema: createTeamFormSchema(activeMembers),
    onSubmit: handleSubmit,
  });
  return (
    <FormScreen
      form={form}
      title={team ? t('administration.teams.edit') : t('administration.teams.new')}
      submitLabel={team ? t('common.save') : t('administration.teams.create')}
    >
      <ConnectionNotice />
      <TextField
        {...form.getTextProps('name')}
        label={t('administration.teams.name')}
        autoFocus={!team}
        autoComplete="off"
        returnKeyType="done"
      />
      <TeamUsersField form={form} field="managerIds" />
      <TeamUsersField form={form} field="memberIds" />
    </FormScreen>
  );
}
