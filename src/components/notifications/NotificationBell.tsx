import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { prefetchNotifications } from '../../api/notifications/notification-queries';
import { useUnreadCount } from '../../api/notifications/notification-reads';
import { useDomainScope } from '../../api/scope';
import { useCurrentDomain } from '../../contexts/domain';
import { createStyles, radius } from '../../theme';
import { IconButton } from '../IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const scope = useDomainScope();
  const domain = useCurrentDomain();
  const count = useUnreadCount(domain);

  // The notifications that the mark announces must also be readable offline.
  useEffect(() => {
    if (domain.unreadCount > 0) {
      void prefetchNotifications(scope);
    }
  }, [scope, domain.unreadCount]);

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="onHeader"
        label={count > 0 ? t('notifications.bellLabel', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && <View style={styles.unreadMark} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  unreadMark: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: colors.warningIndicator,
    pointerEvents: 'none',
  },
}));
