import dayjs, { type Dayjs } from 'dayjs';

/** Returns "Today", "Yesterday", "Jan 3" or, in another year, "Jan 3, 2025". */
export function formatRelativeDay(isoDate: string, now: Dayjs = dayjs()): string {
  const date = dayjs(isoDate);
  if (date.isSame(now, 'day')) {
    return 'Today';
  }
  if (date.isSame(now.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return date.format(date.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Returns "Just now", "5 min ago" or "2 hours ago" for a recent time, and the relative day for an older one. */
export function formatRelativeTime(isoDate: string, now: Dayjs = dayjs()): string {
  const minuteCount = now.diff(isoDate, 'minute');
  const hourCount = now.diff(isoDate, 'hour');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (hourCount < 1) {
    return `${minuteCount} min ago`;
  }
  if (now.isSame(isoDate, 'day')) {
    return hourCount === 1 ? '1 hour ago' : `${hourCount} hours ago`;
  }
  return formatRelativeDay(isoDate, now);
}
