import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../../api/scope';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';

/** While offline, says that administration changes are not queued. `margin` names the spaced side. */
export function ConnectionNotice({
  margin,
}: {
  margin?: 'marginTop' | 'marginBottom';
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <View style={margin && { [margin]: spacing.lg }}>
      <Notice tone="info" message={t('administration.offlineNotice')} />
    </View>
  );
}
