import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/claims/claim-queries';
import { buildClaimDecision, type ClaimDecision } from '../../api/claims/claim-writes';
import { LIMITS } from '../../api/limits';
import { useDomainScope } from '../../api/scope';
import { queueWrite } from '../../api/writes';
import { useDirectory } from '../../contexts/domain';
import { showToast } from '../../hooks/toast';
import { formatMoney } from '../../i18n/format-numbers';
import { getFirstName } from '../../utils/text';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { createRequiredTextSchema, createTextSchema } from '../forms/text-schemas';
import { TextPromptSheet } from '../sheets/TextPromptSheet';

interface DecisionPrompt {
  claim: Claim;
  decision: ClaimDecision;
}

function DecisionSheet({
  claim,
  decision,
  onClose,
}: DecisionPrompt & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();
  const isRejection = decision === 'reject';

  async function handleSubmit(note: string): Promise<void> {
    await queueWrite(scope, buildClaimDecision(scope, claim, decision, note));
    showToast({ message: t(`claims.decisions.${decision}.toast`) });
  }

  return (
    <TextPromptSheet
      title={t(`claims.decisions.${decision}.title`, {
        amount: formatMoney(claim.amount, claim.currency),
        name: getFirstName(getMemberName(claim.userId)),
      })}
      field={{
        label: t(`claims.decisions.${decision}.noteLabel`),
        multiline: true,
        autoFocus: isRejection,
      }}
      schema={
        isRejection
          ? createRequiredTextSchema(LIMITS.longTextLength, t('errors.comment_required'))
          : createTextSchema(LIMITS.longTextLength)
      }
      submitLabel={t(`claims.decisions.${decision}.submit`)}
      isDestructive={isRejection}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}

export function ClaimDecisionButtons({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  // Holds the claim as the reviewer saw it, since a refetch can change `claim` under the open sheet.
  const [prompt, setPrompt] = useState<DecisionPrompt>();
  return (
    <>
      <ButtonRow>
        <Button
          variant="danger"
          label={t('claims.decisions.reject.action')}
          onPress={() => setPrompt({ claim, decision: 'reject' })}
        />
        <Button
          label={t('claims.decisions.approve.action')}
          onPress={() => setPrompt({ claim, decision: 'approve' })}
        />
      </ButtonRow>
      {prompt && <DecisionSheet {...prompt} onClose={() => setPrompt(undefined)} />}
    </>
  );
}
