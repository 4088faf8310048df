import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getDayEnd, type CalendarEntry } from './calendar-entries';

/** A shorter entry is drawn at this length, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

/** Minutes are elapsed time since the day began, which differs from the clock after it changes. */
interface Span {
  entry: CalendarEntry;
  startMinute: number;
  endMinute: number;
}

export interface BlockLayout extends Span {
  columnIndex: number;
  columnCount: number;
}

/** The start of each hour of `day`: 24 of them, or 23 or 25 when the clocks change. */
export function listDayHours(day: Date): Date[] {
  const hourCount = differenceInHours(getDayEnd(day), day, { roundingMethod: 'ceil' });
  return Array.from({ length: hourCount }, (_, hourIndex) => addHours(day, hourIndex));
}

function clipToDay(entry: CalendarEntry, day: Date): Span {
  const dayMinutes = differenceInMinutes(getDayEnd(day), day);
  const startMinute = Math.min(
    Math.max(differenceInMinutes(entry.start, day), 0),
    dayMinutes - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.min(differenceInMinutes(entry.end, day), dayMinutes);
  return { entry, startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/** Splits sorted spans into groups whose members overlap, directly or through each other. */
function groupOverlappingSpans(spans: Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const span of spans) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endMinute }) => endMinute > span.startMinute)) {
      lastGroup.push(span);
    } else {
      groups.push([span]);
    }
  }
  return groups;
}

function assignColumns(group: Span[]): BlockLayout[] {
  const columnEndMinutes: number[] = [];
  const blocks = group.map((span) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= span.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = span.endMinute;
    return { ...span, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

/** Positions a day's entries, which must be sorted by start. Overlapping ones share the width. */
export function layOutBlocks(entries: CalendarEntry[], day: Date): BlockLayout[] {
  return groupOverlappingSpans(entries.map((entry) => clipToDay(entry, day))).flatMap(
    assignColumns,
  );
}
