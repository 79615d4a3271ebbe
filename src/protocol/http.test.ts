import { deviceHeadersSchema } from './http';

function parseHeaders(deviceId, utcOffset) {
  return deviceHeadersSchema.safeParse({
    'x-device-id': deviceId,
    'x-utc-offset-minutes': utcOffset,
  });
}

it.each([
  ['an Android ID', 'dd96dec43fb81c97'],
  ['an iOS vendor identifier', 'FCDBD8EF-62FC-4ECB-B2F5-92C9E79AC7F9'],
  ['8 characters', 'a'.repeat(8)],
  ['128 characters', 'a'.repeat(128)],
])('accepts %s as a device id', (_title, deviceId) => {
  expect(parseHeaders(deviceId, '0').success).toBe(true);
});

it.each([
  ['7 characters', 'a'.repeat(7)],
  ['129 characters', 'a'.repeat(129)],
  ['a space', 'device id'],
])('rejects a device id with %s', (_title, deviceId) => {
  expect(parseHeaders(deviceId, '0').success).toBe(false);
});

it.each([
  ['-720', -720],
  ['+540', 540],
  ['840', 840],
])('parses the offset "%s"', (utcOffset, expected) => {
  expect(parseHeaders('device-id', utcOffset).data['x-utc-offset-minutes']).toBe(expected);
});

it.each(['', '-721', '841', '5.5', '1e2', '09:00'])('rejects the offset "%s"', utcOffset => {
  expect(parseHeaders('device-id', utcOffset).success).toBe(false);
});
