import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ValueRowProps {
  icon: IconName;
  label: string;
  /** The value as text. Screen readers get it even when `children` replace it visually. */
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
}

/** A labelled value in a card, such as "Due … Today, 11:00". */
export function ValueRow({
  icon,
  label,
  value,
  valueColor,
  onPress,
  children,
}: PropsWithChildren<ValueRowProps>): ReactElement {
  const content = (
    <>
      <Icon name={icon} />
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {children ?? (
          <Text weight="medium" color={valueColor} style={styles.valueText}>
            {value}
          </Text>
        )}
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '45%' },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  valueText: { flexShrink: 1, textAlign: 'right' },
});
