import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '../../../api/tasks/task-queries';
import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

interface ChecklistRowProps {
  item: ChecklistItem;
  isDisabled: boolean;
  menu: ReactNode;
  onToggle: () => void;
}

export function ChecklistRow({
  item,
  isDisabled,
  menu,
  onToggle,
}: ChecklistRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={item.done}
        disabled={isDisabled}
        onPress={onToggle}
        style={styles.item}
      >
        <CheckMark isChecked={item.done} />
        <Text
          weight={item.done ? 'regular' : 'medium'}
          color={item.done ? 'textMuted' : 'text'}
          style={[styles.text, item.done && styles.done]}
        >
          {item.text}
        </Text>
      </Touchable>
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
