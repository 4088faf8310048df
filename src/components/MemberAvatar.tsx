import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Presence } from '../api/directory';
import { useDirectory } from '../contexts/domain';
import { createStyles, radius, useTheme, type ColorName } from '../theme';
import { Avatar } from './Avatar';
import { FileImage } from './files/FileImage';

export const PRESENCE_COLORS: Record<Presence, ColorName> = {
  available: 'successIndicator',
  busy: 'dangerIndicator',
  away: 'warningIndicator',
  off: 'controlBorder',
};

interface MemberAvatarProps {
  userId: string;
  size?: number;
  /** Adds the presence dot. Name the presence in text nearby, since colour alone isn't accessible. */
  hasPresence?: boolean;
}

export function MemberAvatar({ userId, size, hasPresence }: MemberAvatarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const member = useDirectory().findMember(userId);
  return (
    <View>
      <Avatar name={member?.displayName ?? ''} size={size}>
        {member?.photoKey && (
          <FileImage file={{ storageKey: member.photoKey, name: 'photo.jpg' }} />
        )}
      </Avatar>
      {hasPresence && member && (
        <View
          style={[styles.presence, { backgroundColor: colors[PRESENCE_COLORS[member.presence]] }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  presence: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
