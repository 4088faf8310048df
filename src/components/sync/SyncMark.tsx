import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../offline/pending-overlay';
import { IconCaption } from '../IconCaption';
import { PendingMark } from './PendingMark';

/** The pending or rejected mark in a row's caption. */
export function SyncMark({ state }: { state: SyncState | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!state) {
    return null;
  }
  return state === 'pending' ? (
    <PendingMark />
  ) : (
    <IconCaption icon="alert-circle" color="danger" text={t('sync.rejected')} />
  );
}
