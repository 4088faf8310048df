import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import type { Form } from '../../../components/forms/useForm';
import { IconTile } from '../../../components/IconTile';
import { ValueRow } from '../../../components/lists/ValueRow';
import { buildMemberOptions } from '../../../components/sheets/member-options';
import { MultiOptionSheet } from '../../../components/sheets/MultiOptionSheet';
import type { Option } from '../../../components/sheets/OptionList';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useDirectory } from '../../../contexts/domain';
import type { EventFormValues } from '../event-form';

/** The form's attendees and team, which together decide who sees the event. */
export function InvitationFields({ form }: { form: Form<EventFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { activeMembers, teams, findMember, getMemberName } = useDirectory();
  const [openField, setOpenField] = useState<'attendeeIds' | 'teamId'>();
  const closeSheet = (): void => setOpenField(undefined);
  const { attendeeIds, teamId } = form.values;
  const team = teams.find(({ id }) => id === teamId);

  // An attendee who has left the domain stays in the options until they are deselected.
  const formerMembers = attendeeIds
    .flatMap((userId) => findMember(userId) ?? [])
    .filter((member) => !member.active);
  const teamOptions: Option<string | null>[] = [
    {
      value: null,
      label: t('calendar.noTeam'),
      leading: <IconTile icon="lock-closed" tone="neutral" />,
    },
    ...teams.map(({ id, name, managerIds, memberIds }) => ({
      value: id,
      label: name,
      description: t('calendar.peopleCount', {
        count: new Set([...managerIds, ...memberIds]).size,
      }),
      leading: <IconTile icon="people" tone="accent" />,
    })),
  ];

  function formatAttendees(): string {
    const [firstId] = attendeeIds;
    if (firstId === undefined) {
      return t('calendar.noAttendees');
    }
    return attendeeIds.length === 1
      ? getMemberName(firstId)
      : t('calendar.peopleCount', { count: attendeeIds.length });
  }

  return (
    <Field
      hint={
        team
          ? t('calendar.visibleToTeam', { teamName: team.name })
          : t('calendar.visibleToAttendees')
      }
      error={form.getError('attendeeIds')}
    >
      <Card>
        <ValueRow
          icon="person-add-outline"
          label={t('calendar.fields.attendees')}
          value={formatAttendees()}
          valueColor={attendeeIds.length > 0 ? 'text' : 'textMuted'}
          onPress={() => setOpenField('attendeeIds')}
        />
        <ValueRow
          icon="people-outline"
          label={t('calendar.fields.team')}
          value={teamId === null ? t('calendar.noTeam') : (team?.name ?? t('calendar.deletedTeam'))}
          valueColor={team ? 'text' : 'textMuted'}
          onPress={() => setOpenField('teamId')}
        />
      </Card>
      {openField === 'attendeeIds' && (
        <MultiOptionSheet
          title={t('calendar.fields.attendees')}
          options={buildMemberOptions([...formerMembers, ...activeMembers])}
          values={attendeeIds}
          onChange={(values) => form.setValues({ attendeeIds: values })}
          onClose={closeSheet}
        />
      )}
      {openField === 'teamId' && (
        <OptionSheet
          title={t('calendar.fields.team')}
          options={teamOptions}
          value={teamId}
          onChange={(value) => form.setValues({ teamId: value })}
          onClose={closeSheet}
        />
      )}
    </Field>
  );
}
