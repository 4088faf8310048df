import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../api/claims/claim-queries';
import { Badge } from '../../../components/Badge';
import { STATUS_TONES } from '../claim-appearance';

export function ClaimStatusBadge({ status }: Pick<Claim, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`claims.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
