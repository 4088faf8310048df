import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, sizes, toneColors, useTheme, type ColorName, type Tone } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What the chip is placed on. */
export type ChipPlacement = 'header' | 'surface' | 'background';

interface ChipColors {
  foreground: ColorName;
  background: ColorName;
  border?: ColorName;
}

const ACCENT_COLORS: ChipColors = { foreground: 'onAccent', background: 'accent' };

const PLACEMENT_COLORS: Record<ChipPlacement, Record<'selected' | 'unselected', ChipColors>> = {
  header: {
    selected: { foreground: 'header', background: 'onHeader' },
    unselected: { foreground: 'onHeader', background: 'headerFill' },
  },
  surface: { selected: ACCENT_COLORS, unselected: { foreground: 'text', background: 'fill' } },
  background: {
    selected: ACCENT_COLORS,
    unselected: { foreground: 'text', background: 'surface', border: 'border' },
  },
};

interface ChipProps extends Action {
  placement: ChipPlacement;
  /** Without it, the chip is a button rather than a choice. */
  isSelected?: boolean;
  /** Replaces the placement's colours. */
  tone?: Tone;
  /** Replaces the label for screen readers. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: string;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  onPress,
  placement,
  isSelected,
  tone,
  accessibilityLabel = label,
  leading,
  icon,
  trailingIcon,
  count,
  onLayout,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const placementColors = PLACEMENT_COLORS[placement][isSelected ? 'selected' : 'unselected'];
  const chipColors: ChipColors = tone ? toneColors[tone] : placementColors;
  const { foreground, background, border = background } = chipColors;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={count ? `${accessibilityLabel}, ${count}` : accessibilityLabel}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {leading}
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" weight="medium" color={foreground} style={styles.count}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  count: { opacity: 0.8 },
});
