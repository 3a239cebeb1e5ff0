import { formatRelativeDay, toSupportedTimeZone } from './dateFormat';
import { formatAge, formatCountdown, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

const NOW_MS = Date.parse('2026-03-02T12:00:00Z');

test.each([
  [-MINUTE_MS, 'just now'],
  [25 * SECOND_MS, '20 s ago'],
  [4 * MINUTE_MS, '4 min ago'],
  [130 * MINUTE_MS, '2 h 10 min ago'],
  [44 * HOUR_MS, '1 d 20 h ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(new Date(NOW_MS - ageMs).toISOString(), NOW_MS)).toBe(expected);
});

test('rounds a countdown up', () => {
  expect(formatCountdown(SECOND_MS)).toBe('1 min');
});

test('names yesterday in the given time zone', () => {
  expect(formatRelativeDay('2026-03-02T03:00:00Z', NOW_MS, 'America/New_York')).toBe('Yesterday');
});

test('names yesterday just after a 23-hour day', () => {
  const nowMs = Date.parse('2026-03-09T04:30:00Z');
  expect(formatRelativeDay('2026-03-08T17:00:00Z', nowMs, 'America/New_York')).toBe('Yesterday');
});

test.each([
  ['Asia/Tokyo', 'Asia/Tokyo'],
  ['Europe/Unknown_City', 'UTC'],
])('reads the time zone %s as %s on a device in UTC', (timeZone, expected) => {
  expect(toSupportedTimeZone(timeZone)).toBe(expected);
});
