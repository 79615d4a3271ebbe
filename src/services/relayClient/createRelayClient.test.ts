import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { SAMPLE_READING } from '../../../dev/relay/sampleReading';
import { createRelayClient } from './createRelayClient';
import { RelayClientError } from './RelayClientError';

const QUOTA = {
  date: '2027-01-08',
  used: 20,
  bonusGranted: 0,
  adsWatched: 0,
  remainingScanCount: 0,
};
const PHOTO_BYTES = [0xff, 0xd8, 0xff, 0xd9];

let server;
let requests;

afterEach(() => {
  jest.restoreAllMocks();
  server.close();
  server.closeAllConnections();
});

function createJsonHandler(status, body) {
  return response => response.writeHead(status).end(JSON.stringify(body));
}

async function createClient(handleRequest, timeoutMs) {
  requests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await buffer(request) });
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { tileReader, quotaClient } = createRelayClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getDeviceId: async () => 'test-device',
    timeoutMs,
  });
  const scanPhoto = (signal = new AbortController().signal) =>
    tileReader.readTiles(Uint8Array.from(PHOTO_BYTES).buffer, signal);
  return { ...quotaClient, scanPhoto };
}

describe('a successful request', () => {
  let client;

  beforeEach(async () => {
    client = await createClient(createJsonHandler(200, { tiles: SAMPLE_READING, quota: QUOTA }));
  });

  it('carries the device id and the UTC offset, positive east of Greenwich', async () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);

    await client.getQuota();

    expect(requests[0].headers).toMatchObject({
      'x-device-id': 'test-device',
      'x-utc-offset-minutes': '540',
    });
  });

  it('posts the photo as a JPEG body', async () => {
    await client.scanPhoto();

    expect(requests[0]).toMatchObject({
      method: 'POST',
      url: '/v1/scan',
      headers: { 'content-type': 'image/jpeg' },
      body: Buffer.from(PHOTO_BYTES),
    });
  });

  it('returns the tiles and the quota of a scan', async () => {
    expect(await client.scanPhoto()).toEqual({ tiles: SAMPLE_READING, quota: QUOTA });
  });

  it('returns the quota', async () => {
    expect(await client.getQuota()).toEqual(QUOTA);
  });

  it('posts a bonus request as JSON', async () => {
    await client.claimBonus({ date: '2027-01-08', adSequenceNumber: 1 });

    expect(requests[0]).toMatchObject({
      method: 'POST',
      url: '/v1/quota/bonus',
      body: Buffer.from('{"date":"2027-01-08","adSequenceNumber":1}'),
    });
  });
});

it("rejects with the relay's error code and quota", async () => {
  const body = { error: { code: 'quota_exhausted', message: 'no scan remains' }, quota: QUOTA };
  const client = await createClient(createJsonHandler(429, body));

  const scan = client.scanPhoto();

  await expect(scan).rejects.toBeInstanceOf(RelayClientError);
  await expect(scan).rejects.toMatchObject({ code: 'quota_exhausted', quota: QUOTA });
});

it.each([
  ["a captive portal's page", 200, '<html>Sign in</html>'],
  ["a proxy's 429", 429, 'Too Many Requests'],
  [
    'an unknown tile code',
    200,
    { tiles: [{ ...SAMPLE_READING[0], tile: { code: '0z', red: false } }], quota: QUOTA },
  ],
])('rejects %s as invalid_response', async (_description, status, body) => {
  const client = await createClient(createJsonHandler(status, body));

  await expect(client.scanPhoto()).rejects.toMatchObject({ code: 'invalid_response' });
});

it('rejects a reset connection as unreachable', async () => {
  const client = await createClient(response => response.destroy());

  await expect(client.getQuota()).rejects.toMatchObject({ code: 'unreachable' });
});

it('times out while the response is still sending bytes', async () => {
  const client = await createClient(response => {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  }, 200);

  await expect(client.scanPhoto()).rejects.toMatchObject({ code: 'timeout' });
});

it('closes the connection of a cancelled scan', async () => {
  const controller = new AbortController();
  let connectionClosure;
  const client = await createClient(response => {
    connectionClosure = once(response, 'close');
    controller.abort();
  });

  await expect(client.scanPhoto(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
  await connectionClosure;
});

it('sends no photo when the signal has already aborted', async () => {
  const client = await createClient(createJsonHandler(200, {}));

  await expect(client.scanPhoto(AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
  expect(requests).toEqual([]);
});
