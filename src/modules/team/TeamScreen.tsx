import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamStats, type TeamStats } from '../../api/overview';
import { CardList } from '../../components/lists/CardList';
import { Screen } from '../../components/screen/Screen';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useCurrentDomain } from '../../contexts/domain';
import { useLastDefined } from '../../hooks/useLastDefined';
import { formatNumber } from '../../i18n/format-numbers';
import { spacing } from '../../theme';
import { compareNames } from '../../utils/compare';
import { CompletionChart } from './components/CompletionChart';
import { MemberStatsRow } from './components/MemberStatsRow';
import { TeamPicker } from './components/TeamPicker';

function TeamOverview({ totals, weeks }: TeamStats): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.overview}>
      <StatRow
        stats={[
          { label: t('team.openTasks'), value: formatNumber(totals.openTaskCount) },
          {
            label: t('team.overdue'),
            value: formatNumber(totals.overdueTaskCount),
            color: totals.overdueTaskCount > 0 ? 'danger' : 'text',
          },
          { label: t('team.openTickets'), value: formatNumber(totals.openTicketCount) },
        ]}
      />
      <CompletionChart weeks={weeks} />
    </View>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { canAdminister } = useCurrentDomain().permissions;
  const [teamId, setTeamId] = useState<string | null>(null);
  const statsQuery = useTeamStats(teamId ?? undefined);
  const stats = statsQuery.data;
  const viewableTeamIds = useLastDefined(stats?.viewableTeamIds) ?? [];
  const members = (stats?.members ?? [])
    .map((member) => ({ ...member, id: member.userId }))
    .sort(
      (left, right) =>
        right.overdueTaskCount - left.overdueTaskCount ||
        compareNames(left.displayName, right.displayName),
    );

  return (
    <Screen
      title={t('team.title')}
      headerRight={
        (canAdminister || viewableTeamIds.length > 0) && (
          <TeamPicker viewableTeamIds={viewableTeamIds} teamId={teamId} onChange={setTeamId} />
        )
      }
    >
      <CardList
        query={statsQuery}
        header={stats && members.length > 0 ? <TeamOverview {...stats} /> : undefined}
        sections={[
          {
            key: 'members',
            header: { title: t('team.members'), detail: formatNumber(members.length) },
            items: members,
          },
        ]}
        renderItem={(member) => <MemberStatsRow member={member} />}
        empty={{
          icon: 'people-outline',
          title: t('team.emptyTitle'),
          message: t('team.emptyMessage'),
        }}
        footer={
          <Text variant="caption" color="textMuted">
            {t('team.footer')}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm, paddingTop: spacing.lg },
});
