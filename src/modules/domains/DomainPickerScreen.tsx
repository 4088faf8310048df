import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Logo } from '../../components/Logo';
import { BrandHeader } from '../../components/screen/BrandHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../contexts/session';
import { useSignOut } from '../../hooks/useSignOut';
import { spacing } from '../../theme';
import { DomainList } from './components/DomainList';

export function DomainPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <View style={styles.screen}>
      <BrandHeader>
        <View style={styles.header}>
          <View style={styles.topRow}>
            <Logo size={32} />
            <Chip placement="header" label={t('auth.signOut')} onPress={signOut} />
          </View>
          <Text role="heading" variant="largeTitle" color="onHeader">
            {t('domains.title')}
          </Text>
          <Text color="onHeaderMuted">{t('domains.signedInAs', { email })}</Text>
        </View>
      </BrandHeader>
      <SyncBanner isTopLevel />
      <DomainList />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
