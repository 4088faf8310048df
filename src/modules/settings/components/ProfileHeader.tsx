import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildPhotoUpdate } from '../../../api/profile';
import { FilePickerSheet } from '../../../components/files/FilePickerSheet';
import { Icon } from '../../../components/Icon';
import { MemberAvatar } from '../../../components/MemberAvatar';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentUser } from '../../../contexts/session';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useWrites } from '../../../hooks/useWrites';
import { createStyles, radius, spacing } from '../../../theme';

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const { queueAction } = useWrites();
  const queueConfirmedAction = useConfirmedAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleRemove(): Promise<void> {
    return queueConfirmedAction(buildPhotoUpdate(user, undefined), {
      title: t('settings.photo.removeTitle'),
      message: t('settings.photo.removeMessage'),
      confirmLabel: t('common.remove'),
      successMessage: t('settings.photo.removed'),
    });
  }

  const removeAction: SheetAction = {
    icon: 'trash-outline',
    label: t('settings.photo.remove'),
    isDestructive: true,
    isHidden: user.photoKey === null,
    onPress: handleRemove,
  };
  return (
    <View style={styles.header}>
      <Touchable aria-label={t('settings.photo.change')} onPress={() => setIsPickerOpen(true)}>
        <MemberAvatar userId={user.id} size={68} />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={14} color="onAccent" />
        </View>
      </Touchable>
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textMuted" selectable>
          {user.email}
        </Text>
      </View>
      {isPickerOpen && (
        <FilePickerSheet
          title={t('settings.photo.title')}
          purpose="profilePhoto"
          maxCount={1}
          extraActions={[removeAction]}
          onPicked={([photo]) =>
            queueAction(buildPhotoUpdate(user, photo), t('settings.photo.updated'))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
  cameraBadge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
