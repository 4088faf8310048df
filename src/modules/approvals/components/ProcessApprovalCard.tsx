import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Process } from '../../../api/processes/process-queries';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { AnswerList } from '../../../components/processes/AnswerList';
import { ProcessDecisionButtons } from '../../../components/processes/ProcessDecisionButtons';
import { ProcessStatusBadge } from '../../../components/processes/ProcessStatusBadge';
import { SyncMark } from '../../../components/sync/SyncMark';
import { useDirectory } from '../../../contexts/domain';
import { formatDay } from '../../../i18n/format-dates';
import type { Synced } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';

export function ProcessApprovalCard({ process }: { process: Synced<Process> }): ReactElement {
  const navigation = useNavigation();
  const { getMemberName } = useDirectory();
  return (
    <>
      <ListRow
        title={getMemberName(process.startedBy)}
        subtitle={joinCaption(process.name, formatDay(process.createdAt))}
        leading={<MemberAvatar userId={process.startedBy} />}
        trailing={<ProcessStatusBadge process={process} />}
        onPress={() => navigation.navigate('ProcessDetail', { processId: process.id })}
      />
      <View style={styles.body}>
        <AnswerList process={process} />
        <SyncMark state={process.syncState} />
        <ProcessDecisionButtons process={process} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: 14, paddingBottom: 14 },
});
