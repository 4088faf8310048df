import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaim } from '../../api/claims/claim-queries';
import { useBooking } from '../../api/fleet/booking-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useCurrentDomain } from '../../contexts/domain';
import { useLastDefined } from '../../hooks/useLastDefined';
import { getClaimValues, getNewClaimValues, getTripClaimValues } from './claim-form';
import { ClaimForm } from './components/ClaimForm';
import type { ClaimRoutes } from './routes';

function DraftForm({ claimId }: { claimId: string }): ReactElement {
  const { t } = useTranslation();
  const claimQuery = useClaim(claimId);
  const claim = useLastDefined(claimQuery.data);
  return claim ? (
    <ClaimForm claim={claim} initialValues={getClaimValues(claim)} />
  ) : (
    <FallbackScreen title={t('claims.editClaim')} query={claimQuery} />
  );
}

function RevisionForm({ rejectedClaimId }: { rejectedClaimId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claimQuery = useClaim(rejectedClaimId);
  const rejectedClaim = useLastDefined(claimQuery.data);
  return rejectedClaim ? (
    <ClaimForm
      initialValues={getClaimValues(rejectedClaim)}
      onSaved={(claimId) => navigation.dispatch(StackActions.popTo('ClaimDetail', { claimId }))}
    />
  ) : (
    <FallbackScreen title={t('claims.newClaim')} query={claimQuery} />
  );
}

function TripClaimForm({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const { defaultCurrency } = useCurrentDomain();
  const tripQuery = useBooking(bookingId);
  const trip = useLastDefined(tripQuery.data);
  return trip ? (
    <ClaimForm initialValues={getTripClaimValues(trip, defaultCurrency)} />
  ) : (
    <FallbackScreen title={t('claims.newClaim')} query={tripQuery} />
  );
}

export function ClaimFormScreen({
  route,
}: StaticScreenProps<ClaimRoutes['ClaimForm']>): ReactElement {
  const { defaultCurrency } = useCurrentDomain();
  const { claimId, rejectedClaimId, bookingId } = route.params;
  if (claimId) {
    return <DraftForm claimId={claimId} />;
  }
  if (rejectedClaimId) {
    return <RevisionForm rejectedClaimId={rejectedClaimId} />;
  }
  if (bookingId) {
    return <TripClaimForm bookingId={bookingId} />;
  }
  return <ClaimForm initialValues={getNewClaimValues(defaultCurrency)} />;
}
