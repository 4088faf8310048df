import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';

export function BackButton({ isCloseButton }: { isCloseButton?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isCloseButton ? 'close' : 'chevron-back'}
      label={isCloseButton ? t('common.close') : t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
