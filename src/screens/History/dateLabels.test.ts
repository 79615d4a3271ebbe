import { createDateLabels } from './dateLabels';

const TODAY_START = Date.parse('2027-03-01T00:00');

it.each([
  ['en', '2027-03-01', 'Today'],
  ['en', '2027-02-28', 'Yesterday'],
  ['en', '2027-01-03', '3 January'],
  ['en', '2026-12-31', '31 December 2026'],
  ['ja', '2027-03-01', '今日'],
  ['ja', '2027-01-03', '1月3日'],
  ['ja', '2026-12-31', '2026年12月31日'],
])('in %s, names %s "%s"', (language, date, expectedLabel) => {
  const { formatDay } = createDateLabels(language, TODAY_START);

  expect(formatDay(Date.parse(`${date}T00:00`))).toBe(expectedLabel);
});

it.each(['00:05', '20:41'])('shows %s in local time on a 24-hour clock', time => {
  const { formatTime } = createDateLabels('en', TODAY_START);

  expect(formatTime(new Date(`2027-03-01T${time}`).toISOString())).toBe(time);
});
