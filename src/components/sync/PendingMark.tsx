import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/scope';
import { IconCaption } from '../IconCaption';

const ONLINE_DELAY_MS = 1000;

/** Appears at once while offline. Online it is delayed, so that it doesn't flash on every tap. */
export function PendingMark(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(!isOnline);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isVisible ? <IconCaption icon="cloud-upload-outline" text={t('sync.pending')} /> : null;
}
