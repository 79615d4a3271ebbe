import { once } from 'node:events';
import { Agent } from 'node:http';
import { sendSampleReading } from '../../../dev/relay/fakeVisionService';
import { setUpRelayFixture, waitUntil } from '../../../dev/relay/testing/relayFixture';
import { createTestClient } from '../../../dev/relay/testing/testClient';

const fixture = setUpRelayFixture();
const { vision } = fixture;

/** A relay process uses the real clock. A stored date one day ahead stays valid over midnight. */
function getTomorrowDate() {
  return new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
}

function waitForRefusedConnection(client) {
  return waitUntil(() =>
    client.getQuota().then(
      () => false,
      error => error.code === 'ECONNREFUSED',
    ),
  );
}

it('gives one result for 200 parallel scans over two processes with one scan left', async () => {
  const environment = { MAX_SCANS_PER_ADDRESS_PER_MINUTE: '200' };
  const relays = await Promise.all([
    fixture.startRelayProcess(environment),
    fixture.startRelayProcess(environment),
  ]);
  const clients = relays.map(relay => createTestClient(relay, { deviceId: 'parallel-device' }));
  await fixture.insertUsage('parallel-device', 19, getTomorrowDate());

  const scans = Array.from({ length: 200 }, (_, index) => clients[index % 2].postScan());
  // Both processes have passed the quota check before either one charges.
  const visionResponses = await Promise.all([vision.interceptRequest(), vision.interceptRequest()]);
  visionResponses.forEach(sendSampleReading);
  const statuses = (await Promise.all(scans)).map(response => response.status);

  expect(statuses.filter(status => status !== 409 && status !== 429)).toEqual([200]);
  expect(await clients[0].getQuota()).toMatchObject({ used: 20 });
});

it('charges nothing when the process is killed during the vision call', async () => {
  const relay = await fixture.startRelayProcess({});
  const client = createTestClient(relay);
  const scan = client.postScan();
  await vision.interceptRequest();

  relay.child.kill('SIGKILL');
  await Promise.allSettled([scan]);

  const restartedRelay = await fixture.startRelayProcess({});
  const quota = await createTestClient(restartedRelay, { deviceId: client.deviceId }).getQuota();
  expect(quota).toMatchObject({ used: 0 });
});

it('reads the stored date unchanged when the process runs in Tokyo time', async () => {
  const client = createTestClient(await fixture.startRelayProcess({ TZ: 'Asia/Tokyo' }));
  const date = getTomorrowDate();
  await fixture.insertUsage(client.deviceId, 7, date);

  expect(await client.getQuota()).toMatchObject({ date, used: 7 });
});

describe('shutdown', () => {
  it('finishes the scan in flight after SIGTERM and exits with code 0', async () => {
    const relay = await fixture.startRelayProcess({});
    const client = createTestClient(relay);
    const scan = client.postScan();
    const visionResponse = await vision.interceptRequest();

    relay.child.kill('SIGTERM');
    await waitForRefusedConnection(client);
    sendSampleReading(visionResponse);

    expect((await scan).status).toBe(200);
    expect((await relay.result).exitCode).toBe(0);
  });

  it('closes a keep-alive connection without waiting for the deadline', async () => {
    const relay = await fixture.startRelay({}, { deadlineMs: 120_000 });
    const client = createTestClient(relay);
    const scan = client.postScan({ httpAgent: new Agent({ keepAlive: true }) });
    const visionResponse = await vision.interceptRequest();

    const shutdown = relay.close();
    await waitForRefusedConnection(client);
    sendSampleReading(visionResponse);
    await scan;

    await expect(shutdown).resolves.toBeUndefined();
  });

  it('closes a stalled upload', async () => {
    const relay = await fixture.startRelay({}, { deadlineMs: 1000 });
    const upload = createTestClient(relay).startUpload();
    await once(upload, 'continue');

    const [[error]] = await Promise.all([once(upload, 'error'), relay.close()]);

    expect(error.code).toBe('ECONNRESET');
  });
});
