import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createStyles, spacing } from '../../../theme';

interface PlateHeadingProps {
  plate: string;
  badge: ReactElement;
  title: string;
  caption?: string;
}

/** A number plate and a badge, above a title. */
export function PlateHeading({ plate, badge, title, caption }: PlateHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.plateRow}>
        <View style={styles.plate}>
          <Text variant="rowTitle" weight="bold" style={styles.plateText}>
            {plate}
          </Text>
        </View>
        <View>{badge}</View>
      </View>
      <Text variant="title">{title}</Text>
      {caption !== undefined && (
        <Text variant="label" weight="regular" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { gap: 2 },
  plateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  plate: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.text,
  },
  plateText: { letterSpacing: 1 },
}));
