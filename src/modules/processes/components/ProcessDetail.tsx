import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useProcessComments, type Process } from '../../../api/processes/process-queries';
import { buildProcessCommentCreate } from '../../../api/processes/process-writes';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { CommentSection } from '../../../components/comments/CommentSection';
import { Composer } from '../../../components/comments/Composer';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Notice } from '../../../components/Notice';
import { AnswerList } from '../../../components/processes/AnswerList';
import { ProcessDecisionButtons } from '../../../components/processes/ProcessDecisionButtons';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { SyncNotice } from '../../../components/sync/SyncNotice';
import { Timeline } from '../../../components/Timeline';
import { useDirectory } from '../../../contexts/domain';
import { useNow } from '../../../hooks/useNow';
import { useWrites } from '../../../hooks/useWrites';
import { spacing } from '../../../theme';
import { buildStepTimeline, isAwaitingReassignment } from '../process-steps';
import { ProcessHeading } from './ProcessHeading';
import { ProcessMenu } from './ProcessMenu';
import { ReassignSheet } from './ReassignSheet';

interface ProcessDetailProps {
  process: Process;
  onRefresh: () => Promise<unknown>;
}

export function ProcessDetail({ process, onRefresh }: ProcessDetailProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const directory = useDirectory();
  const now = useNow();
  const { queueAction } = useWrites();
  const comments = useProcessComments(process.id);
  const scrollRef = useRef<ScrollView>(null);
  // The process when the sheet opened, so that a refetch can't move the reassignment to another step.
  const [reassignedProcess, setReassignedProcess] = useState<Process>();
  const { canDecide, canReassign } = process.permissions;
  const isStartRefused = hasStalledCreate(scope, process.id);
  const reassignAction = {
    label: t('processes.reassign.action'),
    onPress: () => setReassignedProcess(process),
  };

  async function handleSend(body: string): Promise<boolean> {
    const isQueued = await queueAction(buildProcessCommentCreate(scope, process, body));
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return isQueued;
  }

  // While the decision buttons fill the footer, the composer follows the comments instead.
  const composer = <Composer draftKey={process.id} label={t('comments.add')} onSend={handleSend} />;
  return (
    <Screen
      title={t('processes.detailTitle')}
      headerRight={
        !isStartRefused && <ProcessMenu process={process} onReassign={reassignAction.onPress} />
      }
      hasScrollingInputs
      footer={
        <>
          <ProcessDecisionButtons process={process} />
          {!canDecide && composer}
        </>
      }
    >
      <ScrollContent
        ref={scrollRef}
        onRefresh={() => Promise.all([onRefresh(), comments.refetch()])}
      >
        <SyncNotice recordId={process.id} />
        <View style={styles.summary}>
          <ProcessHeading process={process} />
          {isAwaitingReassignment(process, directory) && (
            <Notice
              tone="warning"
              icon="warning"
              message={t('processes.approverLeftNotice')}
              action={canReassign ? reassignAction : undefined}
            />
          )}
          <AnswerList process={process} />
        </View>
        <SectionHeader title={t('processes.steps')} />
        <Timeline
          entries={buildStepTimeline(process, {
            directory,
            userId: scope.userId,
            now,
            isStartRefused,
          })}
        />
        <CommentSection comments={comments} commentCount={process.commentCount} />
        {canDecide && <View style={styles.composer}>{composer}</View>}
      </ScrollContent>
      {reassignedProcess && (
        <ReassignSheet
          process={reassignedProcess}
          onClose={() => setReassignedProcess(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  composer: { marginTop: spacing.lg },
});
