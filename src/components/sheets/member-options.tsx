import { t } from 'i18next';
import type { Member } from '../../api/directory';
import { joinCaption } from '../../utils/text';
import { IconTile } from '../IconTile';
import { MemberAvatar } from '../MemberAvatar';
import type { Option } from './OptionList';

export function buildMemberOptions(members: Member[]): Option<string>[] {
  return members.map(({ userId, displayName, role, presence }) => ({
    value: userId,
    label: displayName,
    description: joinCaption(t(`common.roles.${role}`), t(`common.presence.${presence}`)),
    leading: <MemberAvatar userId={userId} hasPresence />,
  }));
}

/** The options for an assignee: nobody, then the user, then the other members. */
export function buildAssigneeOptions(members: Member[], userId: string): Option<string | null>[] {
  return [
    {
      value: null,
      label: t('common.unassigned'),
      leading: <IconTile icon="person-remove" tone="neutral" />,
    },
    ...buildMemberOptions(members.filter((member) => member.userId === userId)),
    ...buildMemberOptions(members.filter((member) => member.userId !== userId)),
  ];
}
