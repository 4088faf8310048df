import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/directory';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import type { Form } from '../../../components/forms/useForm';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { buildMemberOptions } from '../../../components/sheets/member-options';
import { MultiOptionSheet } from '../../../components/sheets/MultiOptionSheet';
import { useDirectory } from '../../../contexts/domain';
import { getCandidates, type TeamFormValues, type TeamUserField } from '../team-form';

const MAX_VISIBLE_ROW_COUNT = 20;
const AVATAR_SIZE = 28;

interface TeamUsersFieldProps {
  form: Form<TeamFormValues>;
  field: TeamUserField;
}

export function TeamUsersField({ form, field }: TeamUsersFieldProps): ReactElement {
  const { t } = useTranslation();
  const candidates = getCandidates(useDirectory().activeMembers, field);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`administration.teams.${field}.label`);
  const userIds = form.values[field];
  const selectedIds = new Set(userIds);
  const selectedMembers = candidates.filter(({ userId }) => selectedIds.has(userId));
  const hiddenRowCount = selectedMembers.length - MAX_VISIBLE_ROW_COUNT;
  const setUserIds = (newIds: string[]): void => form.setValues({ [field]: newIds });

  function renderMember({ userId, displayName }: Member): ReactElement {
    return (
      <ListRow
        key={userId}
        title={displayName}
        leading={<MemberAvatar userId={userId} size={AVATAR_SIZE} />}
        control={
          <IconButton
            icon="close"
            size={18}
            color="textMuted"
            label={t('administration.teams.removePerson', { name: displayName })}
            onPress={() => setUserIds(userIds.filter((otherId) => otherId !== userId))}
          />
        }
      />
    );
  }

  return (
    <Field
      label={label}
      hint={t(`administration.teams.${field}.hint`)}
      error={form.getError(field)}
    >
      <Card>
        <ListRow
          title={t(`administration.teams.${field}.choose`)}
          titleColor="accent"
          leading={<Icon name="add-circle" size={AVATAR_SIZE} color="accent" />}
          onPress={() => setIsSheetOpen(true)}
        />
        {selectedMembers.slice(0, MAX_VISIBLE_ROW_COUNT).map(renderMember)}
        {hiddenRowCount > 0 && (
          <ListRow
            title={t('administration.teams.morePeople', { count: hiddenRowCount })}
            titleColor="textMuted"
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Card>
      {isSheetOpen && (
        <MultiOptionSheet
          title={label}
          options={buildMemberOptions(candidates)}
          values={userIds}
          onChange={setUserIds}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
