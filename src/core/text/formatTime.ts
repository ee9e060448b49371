import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "09:37" */
export function formatClockTime(time: number): string {
  return format(time, 'HH:mm');
}

/** "Today", "Yesterday", "5 Jan" or "5 Jan 2025". */
export function formatDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today, 09:37" */
export function formatDayAndTime(time: number, now: number): string {
  return `${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** "Just now", "4 min ago", "2 h ago", then as `formatDay`. */
export function formatRelativeTime(time: number, now: number): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (differenceInCalendarDays(now, time) === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatDay(time, now);
}
