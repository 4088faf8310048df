import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimeRange } from '../../../api/fleet/booking-writes';
import { Text } from '../../../components/Text';
import { getDeviceLocale } from '../../../device/locale';
import { formatDate } from '../../../i18n/format-dates';
import { createStyles, spacing, useTheme, type ColorName } from '../../../theme';

const WORKDAY_START_HOUR = 6;
const WORKDAY_END_HOUR = 18;
const DAY_END_HOUR = 24;

export interface TimelineBar extends TimeRange {
  id: string;
  color: ColorName;
}

interface DayTimelineProps {
  day: Date;
  /** Later bars are drawn over earlier ones. */
  bars: TimelineBar[];
  caption?: string;
}

/** The wall-clock time of `instant` in hours, clamped to `day`. */
function getHourOfDay(instant: string, day: Date): number {
  const date = new Date(instant);
  if (isSameDay(date, day)) {
    return date.getHours() + date.getMinutes() / 60;
  }
  return date < day ? 0 : DAY_END_HOUR;
}

function listTickHours(firstHour: number, hourCount: number): number[] {
  const stepHours = hourCount > WORKDAY_END_HOUR - WORKDAY_START_HOUR ? 6 : 3;
  return Array.from(
    { length: hourCount / stepHours + 1 },
    (_value, index) => firstHour + index * stepHours,
  );
}

function formatHour(date: Date): string {
  const { is24HourClock } = getDeviceLocale();
  return formatDate(date, {
    hour: 'numeric',
    ...(is24HourClock !== undefined && { hourCycle: is24HourClock ? 'h23' : 'h12' }),
  });
}

/** Draws time ranges on the working day, and adds the night or the evening when a bar needs it. */
export function DayTimeline({ day, bars, caption }: DayTimelineProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const spans = bars.map((bar) => ({
    ...bar,
    startHour: getHourOfDay(bar.startAt, day),
    endHour: getHourOfDay(bar.endAt, day),
  }));
  const firstHour = spans.some((span) => span.startHour < WORKDAY_START_HOUR)
    ? 0
    : WORKDAY_START_HOUR;
  const lastHour = spans.some((span) => span.endHour > WORKDAY_END_HOUR)
    ? DAY_END_HOUR
    : WORKDAY_END_HOUR;
  const percentPerHour = 100 / (lastHour - firstHour);

  return (
    <View style={styles.timeline}>
      {/* The rows below the timeline give screen readers the same times. */}
      <View aria-hidden>
        <View style={styles.track}>
          {spans.map(({ id, color, startHour, endHour }) => (
            <View
              key={id}
              style={[
                styles.bar,
                {
                  left: `${(startHour - firstHour) * percentPerHour}%`,
                  width: `${(endHour - startHour) * percentPerHour}%`,
                  backgroundColor: colors[color],
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.ticks}>
          {listTickHours(firstHour, lastHour - firstHour).map((hour) => (
            <Text
              key={hour}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              isTabular
            >
              {formatHour(setHours(day, hour))}
            </Text>
          ))}
        </View>
      </View>
      {caption !== undefined && <Text color="textMuted">{caption}</Text>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  timeline: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  track: { height: 26, overflow: 'hidden', borderRadius: 8, backgroundColor: colors.fill },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: spacing.xs, borderRadius: 8 },
  ticks: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
}));
