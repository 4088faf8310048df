import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { DomainSwitcher } from '../domains/DomainSwitcher';
import { IconButton } from '../IconButton';
import { NotificationBell } from '../notifications/NotificationBell';
import { ReminderBanner } from '../notifications/ReminderBanner';
import { SyncBanner } from '../sync/SyncBanner';
import { BrandHeader } from './BrandHeader';
import { TabTitle, type TabTitleProps } from './TabTitle';

interface TabScreenProps extends TabTitleProps {
  chips?: ReactNode;
}

/** The frame of a tab: the domain header, the large title, its chips and the banners. */
export function TabScreen({
  chips,
  children,
  ...titleProps
}: PropsWithChildren<TabScreenProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <BrandHeader>
        <View style={styles.topRow}>
          <DomainSwitcher />
          <IconButton
            icon="search-outline"
            color="onHeader"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <NotificationBell />
        </View>
        <TabTitle {...titleProps} />
        {chips}
      </BrandHeader>
      <SyncBanner isTopLevel />
      <ReminderBanner />
      <View style={styles.container}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
