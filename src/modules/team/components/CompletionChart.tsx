import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import type { TeamStats } from '../../../api/overview';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/format-dates';
import { spacing, useTheme } from '../../../theme';
import { joinCaption } from '../../../utils/text';

const CHART_HEIGHT = 130;
const BAR_SHARE_OF_COLUMN = 0.54;
// Leaves room for the count above the tallest bar.
const HEADROOM_FACTOR = 1.15;

export function CompletionChart({ weeks }: Pick<TeamStats, 'weeks'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [chartWidth, setChartWidth] = useState(0);
  const columnWidth = chartWidth / weeks.length;
  const barGap = columnWidth * (1 - BAR_SHARE_OF_COLUMN);

  const bars = weeks.map(({ startDate, completedCount }, index): barDataItem => {
    const isCurrentWeek = index === weeks.length - 1;
    const label = isCurrentWeek
      ? t('team.thisWeek')
      : formatDate(startDate, { day: 'numeric', month: 'short' });
    return {
      value: completedCount,
      label,
      frontColor: isCurrentWeek ? colors.accent : colors.accentSoft,
      topLabelComponent: () => (
        <Text variant="label" allowFontScaling={false} style={styles.count}>
          {completedCount}
        </Text>
      ),
      labelComponent: () => (
        <Text variant="caption" color="textMuted" allowFontScaling={false} isCentered>
          {label}
        </Text>
      ),
    };
  });

  return (
    <Card isPadded>
      <View style={styles.heading}>
        <Text role="heading" variant="rowTitle" weight="semibold">
          {t('team.chartTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('team.chartPeriod')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={joinCaption(...bars.map(({ label, value }) => `${label}: ${value}`))}
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <BarChart
          data={bars}
          width={chartWidth}
          height={CHART_HEIGHT}
          maxValue={Math.max(1, ...weeks.map((week) => week.completedCount)) * HEADROOM_FACTOR}
          barWidth={columnWidth - barGap}
          spacing={barGap}
          // The library applies this padding twice.
          initialSpacing={barGap / 4}
          endSpacing={0}
          minHeight={3}
          barBorderRadius={spacing.sm}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chart: { overflow: 'hidden' },
  count: { marginBottom: spacing.xs },
});
