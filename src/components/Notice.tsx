import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, toneColors, useTheme, type Tone } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, tone, icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isError = tone === 'danger';
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
        size={18}
        color={foreground}
      />
      <Text
        role={isError ? 'alert' : undefined}
        variant="label"
        weight="medium"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
