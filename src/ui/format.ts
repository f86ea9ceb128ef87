function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitSeconds(totalSec: number): { hours: number; minutes: number; seconds: number } {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  return {
    hours: Math.floor(wholeSec / 3600),
    minutes: Math.floor(wholeSec / 60) % 60,
    seconds: wholeSec % 60,
  };
}

/** Formats a running clock: "0:48", "42:18" or "1:02:03". */
export function formatClock(totalSec: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSec);
  if (hours === 0) return `${minutes}:${padTwoDigits(seconds)}`;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Returns the two largest adjacent units of a duration, without a trailing zero. */
export function getDurationParts(totalSec: number): { value: number; unit: 'h' | 'min' | 's' }[] {
  const { hours, minutes, seconds } = splitSeconds(totalSec);
  const parts = [
    { value: hours, unit: 'h' as const },
    { value: minutes, unit: 'min' as const },
    { value: seconds, unit: 's' as const },
  ];
  const firstIndex = parts.findIndex(({ value }) => value > 0);
  if (firstIndex === -1) return [{ value: 0, unit: 's' }];
  return parts.slice(firstIndex, firstIndex + 2).filter(({ value }) => value > 0);
}

/** Formats a duration: "8 s", "1 min 40 s" or "1 h 36 min". */
export function formatDuration(totalSec: number): string {
  return getDurationParts(totalSec)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

/** Formats a local time: "20:30" or "8:30 PM". `time` is an ISO timestamp or epoch milliseconds. */
export function formatTimeOfDay(time: string | number, uses24HourClock: boolean): string {
  const date = new Date(time);
  const hours = date.getHours();
  const minutes = padTwoDigits(date.getMinutes());
  if (uses24HourClock) return `${padTwoDigits(hours)}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats the local date of an ISO timestamp: "Sunday, Jan 10". */
export function formatDate(time: string): string {
  return new Date(time).toLocaleDateString('en-US', { weekday: 'long', month: 'short', day: 'numeric' });
}

/** Formats a `fraction` from 0 to 1: "82%". */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
