import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Process } from '../../../api/processes/process-queries';
import { useDomainScope } from '../../../api/scope';
import { IconCaption } from '../../../components/IconCaption';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { summarizeAnswers } from '../../../components/processes/format-answers';
import { PROCESS_TILES } from '../../../components/processes/process-appearance';
import { ProcessStatusBadge } from '../../../components/processes/ProcessStatusBadge';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { formatTimeAgo } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { isAwaitingReassignment } from '../process-steps';

interface ProcessRowProps {
  process: Synced<Process>;
  /** The instant that the list is ordered by. */
  timestamp: string;
  now: Date;
}

export const ProcessRow = memo(function ProcessRow({
  process,
  timestamp,
  now,
}: ProcessRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useDomainScope();
  const directory = useDirectory();
  const summary = summarizeAnswers(process);
  const starterName =
    process.startedBy === userId ? t('common.you') : directory.getMemberName(process.startedBy);

  return (
    <ListRow
      title={process.name}
      leading={<IconTile {...PROCESS_TILES[process.icon]} />}
      subtitle={
        <>
          {summary !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {summary}
            </Text>
          )}
          <View style={styles.details}>
            <ProcessStatusBadge process={process} />
            <Text variant="caption" color="textMuted">
              {joinCaption(starterName, formatTimeAgo(timestamp, now))}
            </Text>
            {isAwaitingReassignment(process, directory) && (
              <IconCaption icon="warning" color="warning" text={t('processes.approverLeft')} />
            )}
            <SyncMark state={process.syncState} />
          </View>
        </>
      }
      onPress={() => navigation.navigate('ProcessDetail', { processId: process.id })}
    />
  );
});

const styles = StyleSheet.create({
  details: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
