import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing, type ColorName } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'accent' },
  upcoming: { name: 'ellipse-outline', color: 'textMuted' },
  rejected: { name: 'close-circle', color: 'danger' },
  cancelled: { name: 'remove-circle', color: 'textMuted' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export interface TimelineEntry {
  key: string;
  state: keyof typeof MARKERS;
  title: string;
  caption?: string;
  /** Someone's comment on this entry. */
  quote?: string | null;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded style={styles.card}>
      {entries.map(({ key, state, title, caption, quote }, index) => (
        <View key={key} accessible style={styles.entry}>
          <View style={styles.rail}>
            <Icon {...MARKERS[state]} size={26} />
            {index < entries.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={[styles.content, index < entries.length - 1 && styles.beforeNext]}>
            <Text variant="rowTitle">{title}</Text>
            {caption !== undefined && (
              <Text variant="caption" color={state === 'current' ? 'accent' : 'textMuted'}>
                {caption}
              </Text>
            )}
            {Boolean(quote) && (
              <View style={styles.quote}>
                <Text selectable>{quote}</Text>
              </View>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, gap: 2, paddingTop: 3 },
  beforeNext: { paddingBottom: 20 },
  quote: {
    marginTop: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
