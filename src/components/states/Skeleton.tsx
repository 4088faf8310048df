import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radius, spacing } from '../../theme';
import { Card } from '../Card';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['72%', '55%', '80%', '62%', '48%', '68%'] as const;
const ROW_COUNTS = { list: 6, detail: 4, section: 1 };

export type SkeletonShape = keyof typeof ROW_COUNTS;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {shape === 'detail' && <View style={[styles.line, styles.heading]} />}
      <Card>
        {TITLE_WIDTHS.slice(0, ROW_COUNTS[shape]).map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.leading} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              {shape !== 'detail' && <View style={[styles.line, styles.caption]} />}
            </View>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  leading: { width: 28, height: 28, borderRadius: radius.pill, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.md },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.border },
  caption: { width: '35%', height: 10 },
  heading: { width: '70%', height: 24 },
}));
