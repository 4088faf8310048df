import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Chip, type ChipPlacement } from './Chip';
import type { IconName } from './Icon';

// Leaves enough of the previous chip in view to tap it.
const SELECTED_CHIP_INSET = 64;

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: string;
}

interface ChipGroupProps<Value> {
  options: ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placement: ChipPlacement;
  /** Scrolls edge to edge in one line, as a list's filter bar. Otherwise the chips wrap. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  placement,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Value | null, number>());

  function scrollToChip(chipValue: Value | null): void {
    const chipOffset = chipOffsetsRef.current.get(chipValue) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(chipOffset - SELECTED_CHIP_INSET, 0) });
  }

  function handleSelect(newValue: Value): void {
    scrollToChip(newValue);
    onChange(newValue);
  }

  const chips = options.map(({ value: optionValue, ...chipProps }) => (
    <Chip
      key={optionValue}
      {...chipProps}
      onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(optionValue, nativeEvent.layout.x)}
      placement={placement}
      isSelected={optionValue === value}
      onPress={() => handleSelect(optionValue)}
    />
  ));
  if (!isScrollable) {
    return (
      <View role="radiogroup" style={styles.wrapping}>
        {chips}
      </View>
    );
  }
  return (
    <View role="radiogroup">
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={() => scrollToChip(value)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolling}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrolling: { gap: 6, paddingHorizontal: spacing.lg },
});
