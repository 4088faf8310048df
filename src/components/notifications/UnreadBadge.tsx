import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius } from '../../theme';
import { Text } from '../Text';

const MAX_SHOWN_COUNT = 99;

export function UnreadBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="img" aria-label={t('notifications.unreadCount', { count })} style={styles.badge}>
      <Text variant="badge" weight="bold" color="onAccent" isTabular>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
