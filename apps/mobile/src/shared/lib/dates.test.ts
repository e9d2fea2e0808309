import dayjs from 'dayjs';

import { formatRelativeDay, formatRelativeTime } from './dates';

const now = dayjs('2027-03-10T15:00:00');

it.each([
  ['2027-03-10T15:05:00', 'Just now'],
  ['2027-03-10T14:59:30', 'Just now'],
  ['2027-03-10T14:55:00', '5 min ago'],
  ['2027-03-10T13:30:00', '1 hour ago'],
  ['2027-03-10T00:10:00', '14 hours ago'],
  ['2027-03-09T23:50:00', 'Yesterday'],
  ['2027-01-03T12:00:00', 'Jan 3'],
  ['2026-12-31T12:00:00', 'Dec 31, 2026'],
])('formats the time %s as "%s"', (isoDate, expectedText) => {
  expect(formatRelativeTime(isoDate, now)).toBe(expectedText);
});

it('formats the current day as "Today"', () => {
  expect(formatRelativeDay('2027-03-10T00:10:00', now)).toBe('Today');
});
