import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import type { DailyAppCounts, LinkCounts } from '../model/shield';

const WEEK_DAY_COUNT = 7;

export interface DayActivity extends LinkCounts {
  /** A time on that day. */
  date: number;
}

export interface WeekActivity extends LinkCounts {
  /** Oldest first. The last one is today. */
  days: DayActivity[];
}

/** The local date of `time`, as `DailyAppCounts.day` holds it. */
export function getDayKey(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function getFirstDayOfWeek(now: number): string {
  return getDayKey(subDays(now, WEEK_DAY_COUNT - 1).getTime());
}

export function sumLinkCounts(rows: LinkCounts[]): LinkCounts {
  return {
    checkedCount: rows.reduce((sum, row) => sum + row.checkedCount, 0),
    warningCount: rows.reduce((sum, row) => sum + row.warningCount, 0),
  };
}

/** The seven days that end today, including those without a row. */
export function summarizeWeek(rows: DailyAppCounts[], now: number): WeekActivity {
  const days = Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) => {
    const date = subDays(now, WEEK_DAY_COUNT - 1 - dayIndex).getTime();
    const day = getDayKey(date);
    return { date, ...sumLinkCounts(rows.filter((row) => row.day === day)) };
  });
  return { days, ...sumLinkCounts(days) };
}
