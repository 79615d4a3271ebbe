import { sendCompletion, sendSampleReading } from '../../../dev/relay/fakeVisionService';
import { setUpRelayFixture } from '../../../dev/relay/testing/relayFixture';
import { createTestClient } from '../../../dev/relay/testing/testClient';

const API_KEY = 'secret_vision_key';
/** The first bytes of a JPEG in base64, as a JSON array and as Node prints a Buffer. */
const JPEG_SIGNATURE_PATTERN = /\/9j\/|255,216,255|ff d8 ff/;

const fixture = setUpRelayFixture();
let client;

beforeEach(async () => {
  const environment = { VISION_API_KEY: API_KEY, LOG_LEVEL: 'trace' };
  client = createTestClient(await fixture.startRelay(environment, { deadlineMs: 3000 }));
});

function serializeRequest({ headers, body }) {
  return `${headers.authorization} ${body}`;
}

it.each([
  ['a result', 200, sendSampleReading],
  ['a reset connection', 502, response => response.destroy()],
  ['a timeout', 504, () => {}],
  [
    'an error that quotes the request',
    502,
    (response, request) => response.writeHead(401).end(serializeRequest(request)),
  ],
  [
    'a reading that quotes the request',
    502,
    (response, request) => sendCompletion(response, { content: serializeRequest(request) }),
  ],
  [
    'a finish_reason that quotes the key',
    502,
    response => sendCompletion(response, { content: '' }, API_KEY),
  ],
])('logs neither the photo nor the key after %s', async (_title, status, handleRequest) => {
  fixture.vision.handleRequest.mockImplementation(handleRequest);

  await client.postScan();

  expect(fixture.getLog()).toContain(`"statusCode":${status}`);
  expect(fixture.getLog()).not.toMatch(JPEG_SIGNATURE_PATTERN);
  expect(fixture.getLog()).not.toContain(API_KEY);
});

it('logs only the method and the URL of a request', async () => {
  await client.postScan();

  expect(fixture.getLog()).toContain('"req":{"method":"POST","url":"/v1/scan"}');
  expect(fixture.getLog()).not.toContain(client.deviceId);
});

it('stores only the device id, the date and three counters', async () => {
  await client.postScan();

  const { rows } = await fixture.runQuery('SELECT * FROM device_quotas WHERE device_id = $1', [
    client.deviceId,
  ]);

  expect(rows).toEqual([
    { device_id: client.deviceId, date: '2030-05-10', used: 1, bonus_granted: 0, ads_watched: 0 },
  ]);
});
