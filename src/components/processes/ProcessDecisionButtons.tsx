import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Process } from '../../api/processes/process-queries';
import { buildStepDecision } from '../../api/processes/process-writes';
import { useDomainScope } from '../../api/scope';
import { DecisionButtons } from '../decisions/DecisionButtons';
import type { Decision, DecisionPrompt } from '../decisions/DecisionSheet';

/** The buttons show only to the current step's approver. */
export function ProcessDecisionButtons({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();

  function buildPrompt(decision: Decision): DecisionPrompt {
    return {
      decision,
      title: t(`processes.${decision}.title`, { name: process.name }),
      commentHint: t('processes.commentHint'),
      submitLabel: t(`processes.${decision}.submit`),
      successMessage: t(`processes.${decision}.toast`),
      buildWrite: (comment) => buildStepDecision(scope, process, decision, comment || null),
    };
  }

  return <DecisionButtons isHidden={!process.permissions.canDecide} buildPrompt={buildPrompt} />;
}
