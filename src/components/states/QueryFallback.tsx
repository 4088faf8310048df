import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../api/query-state';
import { describeFailure } from '../../i18n/describe-failure';
import { Notice } from '../Notice';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryFallbackProps {
  query: QueryState;
  /** `section` is the compact form, for one part of a screen. */
  shape: SkeletonShape;
}

/** Shows why a query has no data: it is loading, offline, failed or missing. */
export function QueryFallback({ query, shape }: QueryFallbackProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.status === 'ready') {
    return null;
  }
  if (query.status === 'loading') {
    return <Skeleton shape={shape} />;
  }

  const retryAction = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
  const states: Record<typeof query.status, EmptyStateProps> = {
    offline: {
      icon: 'cloud-offline-outline',
      title: t('common.states.offlineTitle'),
      message: t('common.states.offlineMessage'),
      action: retryAction,
    },
    error: {
      icon: 'alert-circle-outline',
      title: t('common.states.errorTitle'),
      message: query.failure ? describeFailure(query.failure) : '',
      action: retryAction,
    },
    missing: {
      icon: 'eye-off-outline',
      title: t('common.states.missingTitle'),
      message: t('common.states.missingMessage'),
      action: { label: t('common.goBack'), onPress: () => navigation.goBack() },
    },
  };
  const state = states[query.status];
  return shape === 'section' ? (
    <Notice tone="neutral" icon={state.icon} message={state.title} action={retryAction} />
  ) : (
    <EmptyState {...state} />
  );
}
