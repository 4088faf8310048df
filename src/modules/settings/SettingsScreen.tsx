import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDomains } from '../../api/domains';
import { useAccount } from '../../api/scope';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/lists/NavigationRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Text } from '../../components/Text';
import { useSignOut } from '../../hooks/useSignOut';
import { spacing } from '../../theme';
import { joinCaption } from '../../utils/text';
import { AppearanceRow } from './components/AppearanceRow';
import { NameRow } from './components/NameRow';
import { OfflineDownloadsRow } from './components/OfflineDownloadsRow';
import { PresenceRow } from './components/PresenceRow';
import { PrivacyNotice } from './components/PrivacyNotice';
import { ProfileHeader } from './components/ProfileHeader';
import { UnsentChangesRow } from './components/UnsentChangesRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { data: domains = [] } = useDomains();
  const signOut = useSignOut();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <SyncNotice recordId={userId} />
        <Card>
          <ProfileHeader />
          <NameRow />
          <PresenceRow />
        </Card>

        <SectionHeader title={t('settings.sections.preferences')} />
        <Card>
          <NavigationRow
            icon="notifications"
            tone="warning"
            title={t('settings.notifications')}
            subtitle={t('settings.notificationsHint')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <AppearanceRow />
        </Card>

        <SectionHeader title={t('settings.sections.phone')} />
        <Card>
          <OfflineDownloadsRow />
          <UnsentChangesRow />
        </Card>

        <SectionHeader title={t('settings.sections.account')} />
        <Card>
          <NavigationRow
            icon="business"
            tone="accent"
            title={t('domains.manageTitle')}
            subtitle={t('settings.domainCount', { count: domains.length })}
            onPress={() => navigation.navigate('Domains')}
          />
          <NavigationRow
            icon="key"
            tone="neutral"
            title={t('settings.password.title')}
            subtitle={t('settings.password.hint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>

        <SectionHeader title={t('settings.sections.privacy')} />
        <PrivacyNotice />

        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('auth.signOut')}
          onPress={signOut}
          style={styles.signOut}
        />
        <Text variant="caption" color="textMuted" isCentered selectable>
          {joinCaption(t('common.appName'), version && t('settings.version', { version }))}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.xl, marginBottom: spacing.lg },
});
