import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineDocuments } from '../../../api/documents/offline-documents';
import { NavigationRow } from '../../../components/lists/NavigationRow';
import { formatFileSize } from '../../../i18n/format-numbers';

export function OfflineDownloadsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copies = useOfflineDocuments();
  const size = formatFileSize(copies.reduce((sum, copy) => sum + copy.sizeBytes, 0));
  return (
    <NavigationRow
      icon="download"
      tone="info"
      title={t('settings.offlineDownloads')}
      subtitle={t('settings.offlineSummary', { count: copies.length, size })}
      onPress={() => navigation.navigate('OfflineDownloads')}
    />
  );
}
