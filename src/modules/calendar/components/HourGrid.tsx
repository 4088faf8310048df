import { useNavigation } from '@react-navigation/native';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useRefreshControl } from '../../../components/lists/useRefreshControl';
import { Touchable } from '../../../components/Touchable';
import { formatTime } from '../../../i18n/format-dates';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { TIME_COLUMN_WIDTH } from '../calendar-appearance';
import type { CalendarEntry } from '../calendar-entries';
import { layOutBlocks, listDayHours, type BlockLayout } from '../day-layout';
import { EntryBlock } from './EntryBlock';
import { SwipeView } from './SwipeView';
import { TimeLabel } from './TimeLabel';

const HOUR_HEIGHT = 64;
const EMPTY_DAY_FOCUS_MINUTE = 9 * minutesInHour;
const NOW_DOT_SIZE = 10;

interface HourGridProps {
  day: Date;
  now: Date;
  /** The day's timed entries, sorted by start. */
  entries: CalendarEntry[];
  onRefresh: () => Promise<unknown>;
  onSwipe: (step: number) => void;
}

function convertToPoints(minuteCount: number): number {
  return (minuteCount * HOUR_HEIGHT) / minutesInHour;
}

export function HourGrid({ day, now, entries, onRefresh, onSwipe }: HourGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const blocks = layOutBlocks(entries, day);
  const nowMinute = isSameDay(day, now) ? differenceInMinutes(now, day) : undefined;

  /** Scrolls to an hour before the current time or, on another day, before its first entry. */
  function scrollToFocus(): void {
    const focusMinute = nowMinute ?? blocks[0]?.startMinute ?? EMPTY_DAY_FOCUS_MINUTE;
    const y = Math.max(convertToPoints(focusMinute) - HOUR_HEIGHT, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const handleDayChange = useEffectEvent(scrollToFocus);
  const dayTimestamp = day.getTime();
  useEffect(() => handleDayChange(), [dayTimestamp]);

  function renderBlock(block: BlockLayout): ReactElement {
    const height = convertToPoints(block.endMinute - block.startMinute);
    const frame: ViewStyle = {
      top: convertToPoints(block.startMinute),
      height,
      left: `${(100 * block.columnIndex) / block.columnCount}%`,
      width: `${100 / block.columnCount}%`,
    };
    return (
      <View key={block.entry.id} style={[styles.block, frame]}>
        <EntryBlock entry={block.entry} day={day} height={height} />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToFocus}
      contentContainerStyle={styles.content}
    >
      <SwipeView onSwipe={onSwipe}>
        <View style={styles.blocks}>{blocks.map(renderBlock)}</View>
        {listDayHours(day).map((hour) => (
          <View key={hour.getTime()} style={styles.hour}>
            <View aria-hidden style={styles.hourLabel}>
              <TimeLabel text={formatTime(hour)} />
            </View>
            <Touchable
              aria-label={t('calendar.newEventAt', { time: formatTime(hour) })}
              feedback="highlight"
              onPress={() =>
                navigation.navigate('EventForm', { prefill: { startAt: hour.toISOString() } })
              }
              style={styles.slot}
            />
          </View>
        ))}
        {nowMinute !== undefined && (
          <View
            accessible
            role="img"
            aria-label={t('calendar.currentTime', { time: formatTime(now) })}
            style={[styles.now, { top: convertToPoints(nowMinute) - NOW_DOT_SIZE / 2 }]}
          >
            <View style={styles.nowDot} />
            <View style={styles.nowLine} />
          </View>
        )}
      </SwipeView>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingTop: spacing.lg, paddingBottom: sizes.floatingButton + spacing.xxl },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row' },
  hourLabel: { marginTop: -spacing.sm },
  slot: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  blocks: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    left: TIME_COLUMN_WIDTH,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
  block: { position: 'absolute' },
  now: {
    position: 'absolute',
    zIndex: 2,
    left: TIME_COLUMN_WIDTH - NOW_DOT_SIZE / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerIndicator,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.dangerIndicator },
}));
