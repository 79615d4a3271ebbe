import { setUpRelayFixture } from '../../../dev/relay/testing/relayFixture';
import { createTestClient } from '../../../dev/relay/testing/testClient';

const fixture = setUpRelayFixture();
let relay;

beforeEach(async () => {
  relay = await fixture.startRelay();
});

it('gives a new device 20 scans', async () => {
  expect(await createTestClient(relay).getQuota()).toEqual({
    date: '2030-05-10',
    used: 0,
    bonusGranted: 0,
    adsWatched: 0,
    remainingScanCount: 20,
  });
});

it('keeps a separate quota for each device', async () => {
  await createTestClient(relay).postScan();

  expect(await createTestClient(relay).getQuota()).toMatchObject({ used: 0 });
});

it('forbids caching of the quota', async () => {
  const response = await createTestClient(relay).sendRequest({ url: '/v1/quota' });

  expect(response.headers['cache-control']).toBe('no-store');
});

describe('bonus', () => {
  const firstAd = { date: '2030-05-10', adSequenceNumber: 1 };

  it('allows exactly five more scans', async () => {
    const client = createTestClient(relay);
    await fixture.insertUsage(client.deviceId, 20);

    await client.postBonus(firstAd);
    const statuses = [];
    for (let index = 0; index < 6; index += 1) {
      statuses.push((await client.postScan()).status);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('credits once for a request that is repeated in parallel on two instances', async () => {
    const client = createTestClient(relay);
    const clients = [
      client,
      createTestClient(await fixture.startRelay(), { deviceId: client.deviceId }),
    ];

    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) => clients[index % 2].postBonus(firstAd)),
    );

    expect(responses.map(response => response.data.quota.bonusGranted)).toEqual(Array(10).fill(5));
  });

  it('never credits a fourth ad', async () => {
    const client = createTestClient(relay);

    for (const adSequenceNumber of [1, 2, 3, 4]) {
      await client.postBonus({ ...firstAd, adSequenceNumber });
    }

    expect(await client.getQuota()).toMatchObject({ adsWatched: 3, bonusGranted: 15 });
  });

  it("acknowledges yesterday's ad without crediting it", async () => {
    const response = await createTestClient(relay).postBonus({ ...firstAd, date: '2030-05-09' });

    expect(response.data.quota).toMatchObject({ date: '2030-05-10', bonusGranted: 0 });
  });
});

describe('quota date', () => {
  it.each([
    ['Tokyo', '2030-05-10T14:59:59Z', 540, { date: '2030-05-10', used: 20 }],
    ['Tokyo', '2030-05-10T15:00:00Z', 540, { date: '2030-05-11', used: 0 }],
    ['Los Angeles', '2030-05-11T06:59:59Z', -420, { date: '2030-05-10', used: 20 }],
    ['Los Angeles', '2030-05-11T07:00:00Z', -420, { date: '2030-05-11', used: 0 }],
  ])('follows midnight in %s at %s', async (_city, time, utcOffsetMinutes, expected) => {
    const client = createTestClient(relay, { utcOffsetMinutes });
    await fixture.insertUsage(client.deviceId, 20);

    fixture.setTime(time);

    expect(await client.getQuota()).toMatchObject(expected);
  });

  it("drops the previous day's bonus with the first scan of a day", async () => {
    const client = createTestClient(relay);
    await client.postBonus({ date: '2030-05-10', adSequenceNumber: 1 });

    fixture.setTime('2030-05-11T00:00:00Z');
    await client.postScan();

    expect(await client.getQuota()).toMatchObject({ adsWatched: 0, remainingScanCount: 19 });
  });

  it('does not refill when the device alternates between the extreme offsets', async () => {
    fixture.setTime('2030-05-10T11:00:00Z');
    const eastClient = createTestClient(relay, { utcOffsetMinutes: 840 });
    const westClient = createTestClient(relay, {
      deviceId: eastClient.deviceId,
      utcOffsetMinutes: -720,
    });

    for (const client of [eastClient, westClient, eastClient, westClient]) {
      await client.postScan();
    }

    expect(await westClient.getQuota()).toMatchObject({ date: '2030-05-11', used: 4 });
  });

  it('resets a stored date that is more than two days ahead', async () => {
    const client = createTestClient(relay);
    await fixture.insertUsage(client.deviceId, 20, '2030-05-13');

    await client.postScan();

    expect(await client.getQuota()).toMatchObject({ date: '2030-05-10', used: 1 });
  });
});
