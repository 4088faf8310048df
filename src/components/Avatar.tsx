import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneColors, useTheme, type Tone } from '../theme';
import { getInitials } from '../utils/text';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['success', 'danger', 'warning', 'info', 'accent'];

interface AvatarProps {
  name: string;
  size?: number;
  /** People are circles, and domains are squares. */
  shape?: 'circle' | 'square';
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

export function Avatar({
  name,
  size = 40,
  shape = 'circle',
  children,
}: PropsWithChildren<AvatarProps>): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[selectTone(name)];
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      <Text
        weight="semibold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
