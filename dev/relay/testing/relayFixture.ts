import { setTimeout } from 'node:timers/promises';
import type { QueryResult } from 'pg';
import { parseConfiguration, relayConfigurationSchema } from '../../../relay/src/configuration';
import { startRelay, type Relay, type RelayOptions } from '../../../relay/src/startRelay';
import { startRelayProcess } from './startCommand';
import {
  connectClient,
  createTemporaryDatabase,
  runQuery,
  type TemporaryDatabase,
} from './temporaryDatabase';
import { setUpVisionMock, type VisionMock } from './visionMock';

const INITIAL_DATE = '2030-05-10';
const POLL_INTERVAL_MS = 10;
const OWN_BACKENDS = `pg_stat_activity
  WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid()`;

interface RelayFixture {
  vision: VisionMock;
  /** Starts a relay in this process, with a clock that is fixed at noon UTC on 2030-05-10. */
  startRelay(environment?: NodeJS.ProcessEnv, options?: RelayOptions): Promise<Relay>;
  startRelayProcess: typeof startRelayProcess;
  setTime(isoTimestamp: string): void;
  getLog(): string;
  runQuery(sql: string, values?: unknown[]): Promise<QueryResult>;
  insertUsage(deviceId: string, used: number, date?: string): Promise<unknown>;
  /** Blocks every write until the returned function is called. */
  lockQuotaTable(): Promise<() => Promise<void>>;
  waitForBlockedQuery(): Promise<void>;
  /** Terminates the database connections of this test file's relays. */
  terminateConnections(): Promise<unknown>;
}

/** Jest's test timeout bounds the wait. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await condition())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** Registers the Jest hooks for a temporary schema, a vision mock and the relays of each test. */
export function setUpRelayFixture(): RelayFixture {
  const vision = setUpVisionMock();
  const cleanupCallbacks: (() => unknown)[] = [];
  let database: TemporaryDatabase;
  let timestampMs: number;
  let logLines: string[];

  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });
  beforeEach(() => {
    timestampMs = Date.parse(`${INITIAL_DATE}T12:00:00Z`);
    logLines = [];
  });
  afterEach(() => Promise.all(cleanupCallbacks.splice(0).map(callback => callback())));
  afterAll(() => database.drop());

  function createEnvironment(overrides?: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
    return { DATABASE_URL: database.url, PORT: '0', ...vision.getEnvironment(), ...overrides };
  }

  return {
    vision,
    async startRelay(environment, options) {
      const configuration = parseConfiguration(
        relayConfigurationSchema,
        createEnvironment(environment),
      );
      const relay = await startRelay(configuration, {
        getTimestampMs: () => timestampMs,
        logStream: { write: line => logLines.push(line) },
        ...options,
      });
      cleanupCallbacks.push(relay.close);
      return relay;
    },
    async startRelayProcess(environment) {
      const relay = await startRelayProcess(createEnvironment(environment));
      cleanupCallbacks.push(() => relay.child.kill('SIGKILL'));
      return relay;
    },
    setTime(isoTimestamp) {
      timestampMs = Date.parse(isoTimestamp);
    },
    getLog: () => logLines.join(''),
    runQuery: (sql, values) => runQuery(database.url, sql, values),
    insertUsage: (deviceId, used, date = INITIAL_DATE) =>
      runQuery(database.url, 'INSERT INTO device_quotas VALUES ($1, $2, $3)', [
        deviceId,
        date,
        used,
      ]),
    async lockQuotaTable() {
      const client = await connectClient(database.url);
      cleanupCallbacks.push(() => client.end());
      // Another application_name excludes this connection from OWN_BACKENDS.
      await client.query(`SET application_name = 'lock'; BEGIN; LOCK device_quotas IN SHARE MODE`);
      return () => client.end();
    },
    waitForBlockedQuery: () =>
      waitUntil(async () => {
        const sql = `SELECT FROM ${OWN_BACKENDS} AND wait_event_type = 'Lock'`;
        return (await runQuery(database.url, sql)).rowCount === 1;
      }),
    terminateConnections: () =>
      runQuery(database.url, `SELECT pg_terminate_backend(pid) FROM ${OWN_BACKENDS}`),
  };
}
