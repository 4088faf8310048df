import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Process } from '../../api/processes/process-queries';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ValueRow } from '../lists/ValueRow';
import { Text } from '../Text';
import { formatAnswers, type FormattedAnswer } from './format-answers';
import { FIELD_TYPE_ICONS } from './process-appearance';

// The number of characters of a label and its answer that fit side by side.
const MAX_INLINE_LENGTH = 34;

function AnswerRow({ field, text }: FormattedAnswer): ReactElement {
  const icon = FIELD_TYPE_ICONS[field.type];
  if (field.type !== 'multiline' && field.label.length + text.length <= MAX_INLINE_LENGTH) {
    return <ValueRow icon={icon} label={field.label} value={text} />;
  }
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text color="textMuted">{field.label}</Text>
        <Text weight={field.type === 'multiline' ? 'regular' : 'medium'} selectable>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function AnswerList({ process }: { process: Process }): ReactElement | null {
  const answers = formatAnswers(process);
  if (answers.length === 0) {
    return null;
  }
  return (
    <Card>
      {answers.map(({ field, text }) => (
        <AnswerRow key={field.key} field={field} text={text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: spacing.xs },
});
