import { createDateLabels } from './dateLabels';

const currentTime = Date.parse('2027-03-01T09:00');

function toUtcString(localTime) {
  return new Date(localTime).toISOString();
}

it.each([
  ['en', 'en-GB', '2027-03-01', 'Today'],
  ['en', 'en-GB', '2027-02-28', 'Yesterday'],
  ['en', 'en-GB', '2027-01-03', '3 January'],
  ['en', 'en-GB', '2027-03-02', '2 March'],
  ['en', 'en-GB', '2026-12-31', '31 December 2026'],
  ['en', 'en-US', '2026-12-31', 'December 31, 2026'],
  ['en', 'de-DE', '2027-01-03', '3 January'],
  ['ja', 'ja-JP', '2027-03-01', '今日'],
  ['ja', 'ja-JP', '2026-12-31', '2026年12月31日'],
  ['ja', 'en-US', '2027-01-03', '1月3日'],
])('in %s with device locale %s, formats %s as "%s"', (language, deviceLocale, date, expected) => {
  const { formatDay } = createDateLabels({ language, deviceLocale, currentTime });

  expect(formatDay(toUtcString(`${date}T20:41`))).toBe(expected);
});

it.each([
  ['en', 'en-US', /^8:41\sPM$/],
  ['en', 'en-GB', /^20:41$/],
  ['en', 'de-DE', /^20:41$/],
  ['ja', 'en-US', /^20:41$/],
])('in %s with device locale %s, formats 20:41 as %s', (language, deviceLocale, expected) => {
  const { formatTime } = createDateLabels({ language, deviceLocale, currentTime });

  expect(formatTime(toUtcString('2027-03-01T20:41'))).toMatch(expected);
});
