import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '../theme';

interface CardProps {
  /** Pads free content. Otherwise each child is a row, with dividers in between. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isPadded, style, children }: PropsWithChildren<CardProps>): ReactElement {
  const styles = useStyles();
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
