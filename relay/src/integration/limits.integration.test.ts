import { once } from 'node:events';
import { sendSampleReading } from '../../../dev/relay/fakeVisionService';
import { setUpRelayFixture } from '../../../dev/relay/testing/relayFixture';
import { createTestClient } from '../../../dev/relay/testing/testClient';

const fixture = setUpRelayFixture();
const { vision } = fixture;

function summarizeResponse({ status, data }) {
  return [status, data.error?.code];
}

async function scanDuringAnotherScan(firstClient, secondClient) {
  const firstScan = firstClient.postScan();
  const visionResponse = await vision.interceptRequest();
  const response = await secondClient.postScan();
  sendSampleReading(visionResponse);
  await firstScan;
  return response;
}

it("answers a device's second scan in flight with 409", async () => {
  const client = createTestClient(await fixture.startRelay());

  const response = await scanDuringAnotherScan(client, client);

  expect(summarizeResponse(response)).toEqual([409, 'scan_in_flight']);
});

it('answers a scan over MAX_CONCURRENT_SCANS with 503', async () => {
  const relay = await fixture.startRelay({ MAX_CONCURRENT_SCANS: '1' });

  const response = await scanDuringAnotherScan(createTestClient(relay), createTestClient(relay));

  expect(summarizeResponse(response)).toEqual([503, 'overloaded']);
});

it('releases the slot of a failed scan', async () => {
  const client = createTestClient(await fixture.startRelay());
  vision.handleRequest.mockImplementationOnce(response => response.destroy());

  await client.postScan();

  expect((await client.postScan()).status).toBe(200);
});

it('releases the slot of an abandoned upload', async () => {
  const client = createTestClient(await fixture.startRelay());
  const upload = client.startUpload();
  await once(upload, 'continue');

  await once(upload.destroy(), 'error');

  expect((await client.postScan()).status).toBe(200);
});

it('releases the slot of a stalled upload at the deadline', async () => {
  const client = createTestClient(await fixture.startRelay({}, { deadlineMs: 500 }));

  await once(client.startUpload(), 'response');

  expect((await client.postScan({ data: Buffer.from('text') })).status).toBe(415);
});

describe('MAX_VISION_CALLS_PER_DAY', () => {
  let relay;

  beforeEach(async () => {
    relay = await fixture.startRelay({ MAX_VISION_CALLS_PER_DAY: '1' });
  });

  it('applies across devices', async () => {
    await createTestClient(relay).postScan();

    const response = await createTestClient(relay).postScan();

    expect(summarizeResponse(response)).toEqual([503, 'overloaded']);
  });

  it('does not count an invalid photo', async () => {
    await createTestClient(relay).postScan({ data: Buffer.from('text') });

    expect((await createTestClient(relay).postScan()).status).toBe(200);
  });

  it('resets at midnight UTC', async () => {
    await createTestClient(relay).postScan();

    fixture.setTime('2030-05-11T00:00:00Z');

    expect((await createTestClient(relay).postScan()).status).toBe(200);
  });
});

describe('MAX_SCANS_PER_ADDRESS_PER_MINUTE', () => {
  const environment = { MAX_SCANS_PER_ADDRESS_PER_MINUTE: '1' };

  function postForwardedScan(relay, addresses) {
    return createTestClient(relay).postScan({ headers: { 'X-Forwarded-For': addresses } });
  }

  it('answers with 503, not the 429 of an exhausted quota', async () => {
    const client = createTestClient(await fixture.startRelay(environment));
    await client.postScan();

    expect(summarizeResponse(await client.postScan())).toEqual([503, 'rate_limited']);
  });

  it('also limits bonus requests', async () => {
    const client = createTestClient(await fixture.startRelay(environment));
    const bonusRequest = { date: '2030-05-10', adSequenceNumber: 1 };
    await client.postBonus(bonusRequest);

    expect(summarizeResponse(await client.postBonus(bonusRequest))).toEqual([503, 'rate_limited']);
  });

  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', '', '192.0.2.2', 503],
    ['counts each client of a trusted proxy separately', '127.0.0.1', '192.0.2.2', 200],
    ['ignores an address that the client prepended', '127.0.0.1', '192.0.2.2, 192.0.2.1', 503],
  ])('%s', async (_title, trustedProxies, addresses, expectedStatus) => {
    const relay = await fixture.startRelay({ ...environment, TRUSTED_PROXIES: trustedProxies });
    await postForwardedScan(relay, '192.0.2.1');

    expect((await postForwardedScan(relay, addresses)).status).toBe(expectedStatus);
  });
});
