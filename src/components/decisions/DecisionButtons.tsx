import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DecisionSheet, type Decision, type DecisionPrompt } from './DecisionSheet';

interface DecisionButtonsProps {
  /** Hides the buttons. An open prompt stays, with its typed text. */
  isHidden?: boolean;
  /** Called once per press, so neither a refetch nor a recycled row changes the record being decided. */
  buildPrompt: (decision: Decision) => DecisionPrompt;
}

/** Reject and Approve, with their comment prompt. */
export function DecisionButtons({ isHidden, buildPrompt }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<DecisionPrompt>();
  return (
    <>
      {!isHidden && (
        <ButtonRow>
          <Button
            variant="danger"
            label={t('decisions.reject.action')}
            onPress={() => setPrompt(buildPrompt('reject'))}
          />
          <Button
            label={t('decisions.approve.action')}
            onPress={() => setPrompt(buildPrompt('approve'))}
          />
        </ButtonRow>
      )}
      {prompt && <DecisionSheet {...prompt} onClose={() => setPrompt(undefined)} />}
    </>
  );
}
