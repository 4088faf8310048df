import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TeamStats } from '../../../api/overview';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import { joinCaption } from '../../../utils/text';

export function MemberStatsRow({ member }: { member: TeamStats['members'][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWindowNarrow = useIsWindowNarrow();
  const { userId, overdueTaskCount } = member;
  // The avatar's dot shows the directory's presence, and the text must agree with it.
  const { presence } = useDirectory().findMember(userId) ?? member;
  const counts = joinCaption(
    t('team.openCount', { count: member.openTaskCount }),
    t('team.doneCount', { count: member.completedThisWeekCount }),
    t('team.ticketCount', { count: member.openTicketCount }),
  );
  const overdueBadge = overdueTaskCount > 0 && (
    <Badge tone="danger" label={t('team.lateCount', { count: overdueTaskCount })} />
  );

  return (
    <ListRow
      title={member.displayName}
      titleAccessory={
        <Text variant="caption" color="textMuted">
          {t(`common.presence.${presence}`)}
        </Text>
      }
      subtitle={
        <>
          <Text variant="caption" color="textMuted">
            {counts}
          </Text>
          {isWindowNarrow && <View style={styles.badgeRow}>{overdueBadge}</View>}
        </>
      }
      leading={<MemberAvatar userId={userId} hasPresence />}
      trailing={!isWindowNarrow && overdueBadge}
      hasChevron
      onPress={() => navigation.navigate('MemberTasks', { userId })}
    />
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row' },
});
