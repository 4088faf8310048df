import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import type { Action } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  detail?: string;
  action?: Action;
}

export function SectionHeader({
  title,
  color = 'textMuted',
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color={color}
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" weight="semibold" color="textMuted" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="caption" weight="semibold" color="accent" style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  text: { paddingTop: 18, paddingBottom: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
