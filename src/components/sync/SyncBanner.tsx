import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutboxItems } from '../../api/outbox';
import { useIsOnline } from '../../api/scope';
import { needsAttention } from '../../offline/outbox-item';
import { sizes, spacing, toneColors, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Says that the app is offline or, on a top-level screen, that unsent changes need attention. */
export function SyncBanner({ isTopLevel }: { isTopLevel?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const items = useOutboxItems();
  const attentionCount = isTopLevel ? items.filter(needsAttention).length : 0;
  if ((isOnline && attentionCount === 0) || route.name === 'UnsentChanges') {
    return null;
  }

  const { foreground, background } = toneColors[isOnline ? 'danger' : 'warning'];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];
  const message = (
    <>
      <Icon name={isOnline ? 'alert-circle' : 'cloud-offline'} size={17} color={foreground} />
      <Text
        aria-live="polite"
        variant="caption"
        weight="semibold"
        color={foreground}
        style={styles.message}
      >
        {isOnline ? t('sync.attentionBanner', { count: attentionCount }) : t('sync.offlineBanner')}
      </Text>
    </>
  );
  if (items.length === 0) {
    return <View style={bannerStyle}>{message}</View>;
  }
  return (
    <Touchable onPress={() => navigation.navigate('UnsentChanges')} style={bannerStyle}>
      {message}
      {!isOnline && (
        <Text variant="caption" weight="semibold" color={foreground}>
          {t('sync.unsentCount', { count: items.length })}
        </Text>
      )}
      <Icon name="chevron-forward" size={14} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1 },
});
