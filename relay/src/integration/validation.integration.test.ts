import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { createImage, createJpeg } from '../../../dev/relay/testing/createJpeg';
import { setUpRelayFixture } from '../../../dev/relay/testing/relayFixture';
import { createTestClient } from '../../../dev/relay/testing/testClient';

const fixture = setUpRelayFixture();
let client;

beforeEach(async () => {
  client = createTestClient(await fixture.startRelay());
});

describe('a bad scan is rejected before any vision call', () => {
  it.each([
    ['a missing device id', 400, { 'X-Device-Id': null }],
    ['a device id with SQL', 400, { 'X-Device-Id': "device' OR '1'='1" }],
    ['a missing offset', 400, { 'X-Utc-Offset-Minutes': null }],
    ['an offset of 841', 400, { 'X-Utc-Offset-Minutes': '841' }],
    ['the content type image/png', 415, { 'Content-Type': 'image/png' }],
    ['the content type application/json', 415, { 'Content-Type': 'application/json' }],
    ['a missing content type', 415, { 'Content-Type': false }],
  ])('answers %s with %i', async (_title, expectedStatus, headers) => {
    const response = await client.postScan({ headers });

    expect(response.status).toBe(expectedStatus);
    expect(fixture.vision.handleRequest).toHaveBeenCalledTimes(0);
  });

  it.each([
    ['an empty body', 400, () => Buffer.alloc(0)],
    ['a width of 1601 px', 413, () => createJpeg(1601, 900)],
    ['a PNG declared as a JPEG', 415, () => createImage().png().toBuffer()],
    ['a truncated JPEG', 415, async () => (await createJpeg(1600, 900)).subarray(0, 2000)],
  ])('answers %s with %i', async (_title, expectedStatus, createBody) => {
    const response = await client.postScan({ data: await createBody() });

    expect(response.status).toBe(expectedStatus);
    expect(fixture.vision.handleRequest).toHaveBeenCalledTimes(0);
  });

  it('answers a length over 2 MiB with 413 without waiting for the body', async () => {
    const response = await client.postScan({ headers: { 'Content-Length': 2_097_153 } });

    expect(response.status).toBe(413);
    expect(fixture.vision.handleRequest).toHaveBeenCalledTimes(0);
  });
});

it('accepts a photo of exactly 1600 px and 2 MiB', async () => {
  const data = Buffer.concat([await createJpeg(1600, 1600)], 2_097_152);

  expect((await client.postScan({ data })).status).toBe(200);
});

it('ends a stalled upload at the deadline', async () => {
  const relay = await fixture.startRelay({}, { deadlineMs: 500 });

  const [response] = await once(createTestClient(relay).startUpload(), 'response');

  expect([response.statusCode, (await json(response)).error.code]).toEqual([
    408,
    'request_timeout',
  ]);
});

it.each([
  ['an invalid escape in the path', { url: '/v1/%zz' }],
  ['oversized headers', { url: '/v1/quota', headers: { Cookie: 'a'.repeat(17_000) } }],
])("answers %s with the protocol's 400", async (_title, request) => {
  const response = await client.sendRequest(request);

  expect([response.status, response.data.error.code]).toEqual([400, 'bad_request']);
});

it.each([
  ['no sequence number', '{"date":"2030-05-10"}'],
  ['an impossible date', '{"date":"2030-02-30","adSequenceNumber":1}'],
  ['malformed JSON', '{"date":'],
])('answers a bonus with %s with 400', async (_title, body) => {
  const response = await client.sendRequest({
    method: 'POST',
    url: '/v1/quota/bonus',
    headers: { 'Content-Type': 'application/json' },
    data: Buffer.from(body),
  });

  expect([response.status, response.data.error.code]).toEqual([400, 'bad_request']);
});

it('names the invalid header', async () => {
  const response = await client.sendRequest({ url: '/v1/quota', headers: { 'X-Device-Id': 'a' } });

  expect(response.data.error.message).toMatch(/^x-device-id: /);
});

it("answers an unknown path with the protocol's error body", async () => {
  const response = await client.sendRequest({ url: '/v2/quota' });

  expect(response.data).toEqual({
    error: { code: 'not_found', message: 'no route matches GET /v2/quota' },
  });
});
