import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits';
import { useDomainScope, useIsOnline } from '../../api/scope';
import { queueWrite, type Write } from '../../api/writes';
import { showToast } from '../../hooks/toast';
import type { Identified } from '../../offline/outbox-item';
import { createRequiredTextSchema, createTextSchema } from '../forms/text-schemas';
import { TextPromptSheet } from '../sheets/TextPromptSheet';

export type Decision = 'approve' | 'reject';

export interface DecisionPrompt {
  decision: Decision;
  title: string;
  commentHint: string;
  submitLabel: string;
  successMessage: string;
  buildWrite: (comment: string) => Write<Identified>;
}

/** Asks for a decision's comment, which only a rejection requires. */
export function DecisionSheet({
  decision,
  title,
  commentHint,
  submitLabel,
  successMessage,
  buildWrite,
  onClose,
}: DecisionPrompt & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const isOnline = useIsOnline();
  const isRejection = decision === 'reject';

  async function handleSubmit(comment: string): Promise<void> {
    await queueWrite(scope, buildWrite(comment));
    showToast({ message: isOnline ? successMessage : t('sync.queuedToast') });
  }

  return (
    <TextPromptSheet
      title={title}
      field={{
        label: t(`decisions.${decision}.commentLabel`),
        hint: commentHint,
        multiline: true,
        autoFocus: isRejection,
      }}
      schema={
        isRejection
          ? createRequiredTextSchema(LIMITS.longTextLength, t('errors.comment_required'))
          : createTextSchema(LIMITS.longTextLength)
      }
      submitLabel={submitLabel}
      isDestructive={isRejection}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
