import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../../components/lists/NavigationRow';

export function OfflineDownloadsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <NavigationRow
      icon="download"
      tone="info"
      title={t('settings.offlineDownloads')}
      subtitle={t('settings.offlineDownloadsHint')}
      onPress={() => navigation.navigate('OfflineDownloads')}
    />
  );
}
