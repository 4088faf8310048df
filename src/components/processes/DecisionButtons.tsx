import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits';
import type { Process } from '../../api/processes/process-queries';
import { buildStepDecision } from '../../api/processes/process-writes';
import { useDomainScope, useIsOnline } from '../../api/scope';
import { queueWrite } from '../../api/writes';
import { showToast } from '../../hooks/toast';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { createRequiredTextSchema, createTextSchema } from '../forms/text-schemas';
import { TextPromptSheet } from '../sheets/TextPromptSheet';

interface Prompt {
  decision: 'approve' | 'reject';
  /** The process when the prompt opened, so that a refetch can't move the decision to another step. */
  process: Process;
}

function DecisionPrompt({
  decision,
  process,
  onClose,
}: Prompt & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const isOnline = useIsOnline();
  const isRejection = decision === 'reject';

  async function handleSubmit(comment: string): Promise<void> {
    await queueWrite(scope, buildStepDecision(scope, process, decision, comment || null));
    showToast({ message: isOnline ? t(`processes.${decision}.toast`) : t('sync.queuedToast') });
  }

  return (
    <TextPromptSheet
      title={t(`processes.${decision}.title`, { name: process.name })}
      field={{
        label: t(`processes.${decision}.commentLabel`),
        hint: t('processes.commentHint'),
        multiline: true,
        autoFocus: isRejection,
      }}
      schema={
        isRejection
          ? createRequiredTextSchema(LIMITS.longTextLength, t('errors.comment_required'))
          : createTextSchema(LIMITS.longTextLength)
      }
      submitLabel={t(`processes.${decision}.confirm`)}
      isDestructive={isRejection}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}

/** Reject and Approve with their comment prompt. The buttons show only to the current approver. */
export function DecisionButtons({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<Prompt>();
  return (
    <>
      {process.permissions.canDecide && (
        <ButtonRow>
          <Button
            variant="danger"
            label={t('processes.reject.action')}
            onPress={() => setPrompt({ decision: 'reject', process })}
          />
          <Button
            label={t('processes.approve.action')}
            onPress={() => setPrompt({ decision: 'approve', process })}
          />
        </ButtonRow>
      )}
      {prompt && <DecisionPrompt {...prompt} onClose={() => setPrompt(undefined)} />}
    </>
  );
}
