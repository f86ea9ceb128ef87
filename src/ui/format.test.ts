import { formatClock, formatDate, formatDuration, formatPercent, formatTimeOfDay } from './format';

test.each([
  [-3, '0:00'],
  [48.9, '0:48'],
  [2538, '42:18'],
  [3600, '1:00:00'],
  [43_199, '11:59:59'],
])('formatClock(%p) returns %p', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected);
});

test.each([
  [0, '0 s'],
  [59.9, '59 s'],
  [60, '1 min'],
  [100, '1 min 40 s'],
  [3605, '1 h'],
  [5790, '1 h 36 min'],
])('formatDuration(%p) returns %p', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

test.each([
  [0, '12:05 AM', '00:05'],
  [9, '9:05 AM', '09:05'],
  [12, '12:05 PM', '12:05'],
  [20, '8:05 PM', '20:05'],
])('formatTimeOfDay formats hour %p as %p and %p', (hour, expected12Hour, expected24Hour) => {
  const timeMs = new Date(2027, 0, 10, hour, 5).getTime();

  expect(formatTimeOfDay(timeMs, false)).toBe(expected12Hour);
  expect(formatTimeOfDay(timeMs, true)).toBe(expected24Hour);
});

test('formatPercent rounds to a whole percent', () => {
  expect(formatPercent(0.819)).toBe('82%');
});

test('formatDate formats the local weekday, month and day', () => {
  expect(formatDate(new Date(2027, 0, 10, 23, 59).toISOString())).toBe('Sunday, Jan 10');
});
