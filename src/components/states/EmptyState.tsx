import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { Button, type Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

// In a shorter window, the full padding would push the action out of view.
const MIN_HEIGHT_FOR_FULL_PADDING = 750;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  /** The smaller form, for one part of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isWindowShort = height / fontScale < MIN_HEIGHT_FOR_FULL_PADDING;
  return (
    <View
      style={[
        styles.container,
        isWindowShort && styles.shortContainer,
        isCompact && styles.compactContainer,
      ]}
    >
      <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
        <Icon name={icon} size={isCompact ? 26 : 44} color="accent" />
      </View>
      <Text role="heading" variant={isCompact ? 'headline' : 'title'} isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl * 3,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  shortContainer: { paddingVertical: spacing.xl },
  compactContainer: { gap: spacing.xs, paddingVertical: spacing.lg },
  compactIconCircle: { width: 56, height: 56, marginBottom: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
