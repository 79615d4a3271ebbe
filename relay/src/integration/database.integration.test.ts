import { once } from 'node:events';
import { createServer } from 'node:net';
import { setUpRelayFixture, waitUntil } from '../../../dev/relay/testing/relayFixture';
import { getDatabaseUrl } from '../../../dev/relay/testing/temporaryDatabase';
import { createTestClient } from '../../../dev/relay/testing/testClient';
import { createPool, runTransaction } from '../database/pool';

const fixture = setUpRelayFixture();

it('reports health when the database answers', async () => {
  const client = createTestClient(await fixture.startRelay());

  expect((await client.sendRequest({ url: '/health' })).status).toBe(200);
});

it('survives the loss of its idle connections', async () => {
  const client = createTestClient(await fixture.startRelayProcess({}));
  await client.postScan();

  await fixture.terminateConnections();
  await waitUntil(async () => (await client.sendRequest({ url: '/health' })).status === 200);

  expect((await client.postScan()).status).toBe(200);
});

it('survives the loss of a connection during a charge, which is rolled back', async () => {
  const client = createTestClient(await fixture.startRelayProcess({}));
  await fixture.lockQuotaTable();
  const scan = client.postScan();
  await fixture.waitForBlockedQuery();

  await fixture.terminateConnections();

  expect((await scan).status).toBe(503);
  expect(await client.getQuota()).toMatchObject({ used: 0 });
});

it('survives the loss of a connection between two statements of a transaction', async () => {
  const logger = { warn: jest.fn() };
  const pool = createPool(getDatabaseUrl(), logger);

  const transaction = runTransaction(pool, async client => {
    const { rows } = await client.query('SELECT pg_backend_pid() AS pid');
    await fixture.runQuery('SELECT pg_terminate_backend($1)', [rows[0].pid]);
    await waitUntil(() => logger.warn.mock.calls.length > 0);
  }).finally(() => pool.end());

  await expect(transaction).rejects.toMatchObject({ code: 'database_unavailable' });
});

it('does not apply a charge after its statement timed out', async () => {
  const client = createTestClient(await fixture.startRelay());
  const unlockTable = await fixture.lockQuotaTable();

  const response = await client.postScan();
  await unlockTable();

  expect(response.status).toBe(503);
  expect((await client.postScan()).data.quota).toMatchObject({ used: 1 });
});

describe('with the database down', () => {
  const closingServer = createServer(socket => socket.destroy());
  let client;

  beforeAll(() => once(closingServer.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(async () => {
    const databaseUrl = `postgres://relay@127.0.0.1:${closingServer.address().port}/relay`;
    client = createTestClient(await fixture.startRelay({ DATABASE_URL: databaseUrl }));
  });
  afterAll(() => once(closingServer.close(), 'close'));

  it.each(['/health', '/v1/quota'])('answers %s with 503', async url => {
    const { status, data } = await client.sendRequest({ url });

    expect([status, data.error.code]).toEqual([503, 'database_unavailable']);
  });

  it('answers a scan with 503 before any vision call', async () => {
    expect((await client.postScan()).status).toBe(503);
    expect(fixture.vision.handleRequest).toHaveBeenCalledTimes(0);
  });
});
