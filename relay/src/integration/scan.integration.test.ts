import { once } from 'node:events';
import {
  sendCompletion,
  sendReading,
  sendSampleReading,
} from '../../../dev/relay/fakeVisionService';
import { SAMPLE_READING } from '../../../dev/relay/sampleReading';
import { setUpRelayFixture, waitUntil } from '../../../dev/relay/testing/relayFixture';
import { createTestClient } from '../../../dev/relay/testing/testClient';

const fixture = setUpRelayFixture();
const { vision } = fixture;

it('returns the tiles and charges one scan', async () => {
  const client = createTestClient(await fixture.startRelay());

  const response = await client.postScan();

  expect(response.data).toEqual({
    tiles: SAMPLE_READING,
    quota: { date: '2030-05-10', used: 1, bonusGranted: 0, adsWatched: 0, remainingScanCount: 19 },
  });
});

it('answers an exhausted quota with 429 before any vision call', async () => {
  const client = createTestClient(await fixture.startRelay());
  await fixture.insertUsage(client.deviceId, 20);

  const response = await client.postScan();

  expect(response.status).toBe(429);
  expect(response.data.quota).toMatchObject({ used: 20, remainingScanCount: 0 });
  expect(vision.handleRequest).toHaveBeenCalledTimes(0);
});

it('discards the tiles when another instance charges the last scan first', async () => {
  const slowClient = createTestClient(await fixture.startRelay());
  const { deviceId } = slowClient;
  await fixture.insertUsage(deviceId, 19);
  const slowScan = slowClient.postScan();
  const visionResponse = await vision.interceptRequest();

  await createTestClient(await fixture.startRelay(), { deviceId }).postScan();
  sendSampleReading(visionResponse);

  expect((await slowScan).data).toEqual({
    error: { code: 'quota_exhausted', message: 'no scans remain on 2030-05-10' },
    quota: { date: '2030-05-10', used: 20, bonusGranted: 0, adsWatched: 0, remainingScanCount: 0 },
  });
});

describe('a scan without a result is not charged', () => {
  it.each([
    ['a vision server error', 502, response => response.writeHead(500).end()],
    ["the vision service's own 429", 502, response => response.writeHead(429).end()],
    ['a reset vision connection', 502, response => response.destroy()],
    ['a refusal', 502, response => sendCompletion(response, { content: null, refusal: 'No.' })],
    ['a reading that is not JSON', 502, response => sendCompletion(response, { content: 'Hi' })],
    ['a reading without tiles', 422, response => sendReading(response, [])],
  ])('answers %s with %i', async (_title, expectedStatus, handleRequest) => {
    const client = createTestClient(await fixture.startRelay());
    vision.handleRequest.mockImplementation(handleRequest);

    const response = await client.postScan();

    expect(response.status).toBe(expectedStatus);
    expect(await client.getQuota()).toMatchObject({ used: 0 });
  });

  it.each([
    ['never responds', () => {}],
    ['never ends its response body', response => response.writeHead(200).write('{')],
  ])('answers 504 when the vision service %s', async (_title, handleRequest) => {
    const client = createTestClient(await fixture.startRelay({}, { deadlineMs: 1000 }));
    vision.handleRequest.mockImplementation(handleRequest);

    const response = await client.postScan();

    expect(response.status).toBe(504);
    expect(await client.getQuota()).toMatchObject({ used: 0 });
  });

  it('aborts the vision call when the client disconnects', async () => {
    const client = createTestClient(await fixture.startRelay());
    const controller = new AbortController();
    const scan = client.postScan({ signal: controller.signal });
    const visionConnectionClosed = once(await vision.interceptRequest(), 'close');

    controller.abort();
    await Promise.allSettled([scan, visionConnectionClosed]);

    expect(fixture.getLog()).toContain('the client disconnected');
    expect(await client.getQuota()).toMatchObject({ used: 0 });
  });

  it('rolls back when the client disconnects while the charge waits for a lock', async () => {
    const client = createTestClient(await fixture.startRelay());
    const unlockTable = await fixture.lockQuotaTable();
    const controller = new AbortController();
    const scan = client.postScan({ signal: controller.signal });
    await fixture.waitForBlockedQuery();

    controller.abort();
    await Promise.allSettled([scan, client.getQuota()]);
    await unlockTable();
    await waitUntil(() => fixture.getLog().includes('the client disconnected'));

    expect(await client.getQuota()).toMatchObject({ used: 0 });
  });
});
