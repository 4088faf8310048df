import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/claims/claim-queries';
import { buildClaimDecision } from '../../api/claims/claim-writes';
import { useDomainScope } from '../../api/scope';
import { useDirectory } from '../../contexts/domain';
import { formatMoney } from '../../i18n/format-numbers';
import { getFirstName } from '../../utils/text';
import { DecisionButtons } from '../decisions/DecisionButtons';
import type { Decision, DecisionPrompt } from '../decisions/DecisionSheet';

export function ClaimDecisionButtons({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { getMemberName } = useDirectory();

  function buildPrompt(decision: Decision): DecisionPrompt {
    const name = getFirstName(getMemberName(claim.userId));
    const amount = formatMoney(claim.amount, claim.currency);
    return {
      decision,
      title: t(`claims.decisions.${decision}.title`, { amount, name }),
      commentHint: t('claims.decisions.commentHint', { name }),
      submitLabel: t(`claims.decisions.${decision}.submit`),
      successMessage: t(`claims.decisions.${decision}.toast`),
      buildWrite: (comment) => buildClaimDecision(scope, claim, decision, comment),
    };
  }

  return <DecisionButtons buildPrompt={buildPrompt} />;
}
