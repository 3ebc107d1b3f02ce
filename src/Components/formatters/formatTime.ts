import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatQuantity } from '../../models/formatCount';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

/** Follows a verb: "just now", "2 min ago", "yesterday" or "on Jan 5, 2027". */
export function formatRelativeTime(isoTimestamp: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, isoTimestamp);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount} min ago`;
  }
  const dayCount = differenceInCalendarDays(now, isoTimestamp);
  if (dayCount === 0) {
    return `${formatQuantity(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour')} ago`;
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return dayCount < DAYS_PER_WEEK
    ? `${dayCount} days ago`
    : `on ${format(isoTimestamp, 'MMM d, yyyy')}`;
}

/** For example "10:42" on the same day, and "Jan 5, 10:42" on another. */
export function formatShortTime(isoTimestamp: string, now = new Date()): string {
  const isToday = differenceInCalendarDays(now, isoTimestamp) === 0;
  return format(isoTimestamp, isToday ? 'HH:mm' : 'MMM d, HH:mm');
}

/** For example "Jan 5, 2027, 14:30", in the device's time zone. */
export function formatDateTime(isoTimestamp: string): string {
  return format(isoTimestamp, 'MMM d, yyyy, HH:mm');
}
