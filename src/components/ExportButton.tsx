import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportInput } from '../api/exports';
import { IconButton } from './IconButton';

export function ExportButton({ type }: Pick<ExportInput, 'type'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share-outline"
      label={t('csvExport.open')}
      onPress={() => navigation.navigate('Export', { type })}
    />
  );
}
