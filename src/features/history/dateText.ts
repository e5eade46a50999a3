import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { HistoryEntrySummary } from '../../db/history/historyEntry';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

interface DayText {
  /** "Today", "Yesterday" or the weekday. */
  name: string;
  /** "Jan 10", with the year when it is not the current one. */
  date: string;
}

export function formatDay(dayKey: string, todayKey: string): DayText {
  const day = parseISO(dayKey);
  if (!isValid(day)) return { name: 'Unknown date', date: '' };
  const today = parseISO(todayKey);
  return {
    name: RELATIVE_DAY_NAMES[differenceInCalendarDays(today, day)] ?? format(day, 'EEEE'),
    date: format(day, day.getFullYear() === today.getFullYear() ? 'MMM d' : 'MMM d, yyyy'),
  };
}

/** Returns '' when `timestamp` is malformed. */
export function formatTime(timestamp: string, uses24HourClock: boolean): string {
  const date = new Date(timestamp);
  return isValid(date) ? format(date, uses24HourClock ? 'HH:mm' : 'h:mm a') : '';
}

/** Returns "Today, 9:38 AM" or "Jan 3, 9:38 AM". */
export function formatSavedTime(
  entry: HistoryEntrySummary,
  todayKey: string,
  uses24HourClock: boolean,
): string {
  const { name, date } = formatDay(entry.dayKey, todayKey);
  const day = RELATIVE_DAY_NAMES.includes(name) ? name : date;
  return [day, formatTime(entry.createdAt, uses24HourClock)].filter(Boolean).join(', ');
}
