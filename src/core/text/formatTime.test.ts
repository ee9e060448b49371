import { formatRelativeTime } from './formatTime';

const NOW = new Date('2027-01-11T09:00').getTime();

test.each([
  ['2027-01-11T08:59:30', 'Just now'],
  ['2027-01-11T08:56', '4 min ago'],
  ['2027-01-11T07:00', '2 h ago'],
  ['2027-01-10T23:00', 'Yesterday'],
  ['2027-01-05T12:00', '5 Jan'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('%s is "%s"', (time, expectedLabel) => {
  expect(formatRelativeTime(new Date(time).getTime(), NOW)).toBe(expectedLabel);
});
