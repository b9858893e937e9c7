import dayjs from 'dayjs';
import relativeTimePlugin from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTimePlugin);

/** The system locale decides between the 12-hour and the 24-hour clock. */
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatTime(timestamp: number): string {
  return timeFormat.format(timestamp);
}

/** Returns "Today", "Yesterday", "Mar 4", or "Mar 4, 2025" for another year. */
export function formatDay(timestamp: number): string {
  const date = dayjs(timestamp);
  const now = dayjs();
  if (date.isSame(now, 'day')) return 'Today';
  if (date.isSame(now.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

export function formatDateTime(timestamp: number): string {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns "2 hours ago". A timestamp from a clock that runs ahead counts as now. */
export function formatTimeAgo(timestamp: number): string {
  return dayjs(Math.min(timestamp, Date.now())).fromNow();
}
