import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamStats } from '../../../api/overview';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { joinCaption } from '../../../utils/text';

export function MemberStatsRow({ member }: { member: TeamStats['members'][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, overdueTaskCount } = member;
  // The avatar's dot shows the directory's presence, and the text must agree with it.
  const { presence } = useDirectory().findMember(userId) ?? member;
  return (
    <ListRow
      title={member.displayName}
      titleAccessory={
        <Text variant="caption" color="textMuted">
          {t(`common.presence.${presence}`)}
        </Text>
      }
      subtitle={joinCaption(
        t('team.openCount', { count: member.openTaskCount }),
        t('team.doneCount', { count: member.completedThisWeekCount }),
        t('team.ticketCount', { count: member.openTicketCount }),
      )}
      leading={<MemberAvatar userId={userId} hasPresence />}
      trailing={
        overdueTaskCount > 0 && (
          <Badge tone="danger" label={t('team.lateCount', { count: overdueTaskCount })} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('MemberTasks', { userId })}
    />
  );
}
