import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile, type IconTileProps } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';

// Below this width, at the user's text size, the longest label doesn't fit in half a row.
const MIN_TWO_COLUMN_WIDTH = 345;

interface ModuleTileProps extends Action, IconTileProps {
  summary: string;
}

export function ModuleTile({
  label,
  summary,
  onPress,
  ...iconProps
}: ModuleTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) {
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
