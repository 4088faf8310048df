import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconCaption({ icon, text, color = 'textMuted' }: IconCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
