import { t } from 'i18next';
import type { CurrencyTotal } from '../../api/claims/claim-queries';
import type { Summary } from '../../api/overview';
import { formatMoney } from '../../i18n/format-numbers';

// Until the summary has loaded, each function returns a text that states no figure.

function formatTotals(totals: CurrencyTotal[]): string {
  return totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}

export function summarizeClaims(summary: Summary | undefined): string {
  const { awaitingPayment = [], awaitingApproval = [] } = summary?.claimTotals ?? {};
  if (awaitingPayment.length > 0) {
    return t('more.summaries.claimsOwed', { amounts: formatTotals(awaitingPayment) });
  }
  return awaitingApproval.length > 0
    ? t('more.summaries.claimsSubmitted', { amounts: formatTotals(awaitingApproval) })
    : t('more.summaries.claimsEmpty');
}

export function summarizeFleet(summary: Summary | undefined): string {
  const { vehicleCount, availableVehicleCount } = summary ?? {};
  return vehicleCount
    ? t('more.summaries.fleet', { vehicleCount, availableVehicleCount })
    : t('more.summaries.fleetEmpty');
}

export function summarizeTeam(summary: Summary | undefined): string {
  const count = summary?.overdueTeamTaskCount ?? null;
  return count === null ? t('more.summaries.teamUnknown') : t('more.summaries.team', { count });
}
