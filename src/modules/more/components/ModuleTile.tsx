import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile, type IconTileProps } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';

interface ModuleTileProps extends Action, IconTileProps {
  summary?: string;
}

export function ModuleTile({ label, summary, onPress, icon, tone }: ModuleTileProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable feedback="highlight" onPress={onPress} style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <Text
          variant="rowTitle"
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '48.5%' },
  content: { flexGrow: 1, gap: 2, padding: 14, paddingRight: spacing.xs },
  label: { marginTop: spacing.sm },
});
