import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile, type IconTileProps } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import { spacing } from '../../../theme';

export interface ModuleTileProps extends Action, IconTileProps {
  summary: string;
  isFullWidth?: boolean;
}

export function ModuleTile({
  label,
  summary,
  isFullWidth,
  onPress,
  ...iconProps
}: ModuleTileProps): ReactElement {
  const isWindowNarrow = useIsWindowNarrow();
  if (isFullWidth || isWindowNarrow) {
    return (
      <Card style={styles.row}>
        <ListRow
          title={label}
          subtitle={summary}
          leading={<IconTile {...iconProps} />}
          hasChevron
          onPress={onPress}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.tile}>
      <Touchable feedback="highlight" onPress={onPress} style={styles.content}>
        <IconTile {...iconProps} />
        <Text variant="rowTitle" weight="semibold" style={styles.label}>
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
  row: { width: '100%' },
  tile: { flexGrow: 1, flexBasis: '40%' },
  content: { flexGrow: 1, gap: 2, padding: 14, paddingRight: spacing.xs },
  label: { marginTop: spacing.sm },
});
