import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** Sets the title in bold, for something unread or new. */
  isEmphasized?: boolean;
  /** Shown directly after the title, such as a version badge. */
  titleAccessory?: ReactNode;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control with its own action. It is placed outside the row's touch target. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  isEmphasized,
  titleAccessory,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const contentStyle = [styles.content, Boolean(control) && styles.beforeControl];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text
            variant="rowTitle"
            color={titleColor}
            weight={isEmphasized ? 'bold' : undefined}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          feedback="highlight"
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  beforeControl: { paddingRight: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, minWidth: 0 },
  texts: { flex: 1, gap: 2 },
});
