import { randomBytes } from 'node:crypto';
import { Client, type QueryResult } from 'pg';
import { databaseConfigurationSchema, parseConfiguration } from '../../../relay/src/configuration';
import { startCommand } from './startCommand';

export interface TemporaryDatabase {
  /** Connects to the temporary schema, with the schema's name as `application_name`. */
  url: string;
  drop(): Promise<void>;
}

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch(error => {
    throw new Error('PostgreSQL is unreachable at DATABASE_URL', { cause: error });
  });
  return client;
}

export async function runQuery(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = await connectClient(databaseUrl);
  return client.query(sql, values).finally(() => client.end());
}

export function getDatabaseUrl(): string {
  return parseConfiguration(databaseConfigurationSchema, process.env).DATABASE_URL;
}

/** Creates a migrated schema in the database at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const schemaName = `nanten_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(getDatabaseUrl());
  url.searchParams.set('options', `--search_path=${schemaName}`);
  url.searchParams.set('application_name', schemaName);
  const database: TemporaryDatabase = {
    url: url.href,
    async drop() {
      await runQuery(url.href, `DROP SCHEMA ${schemaName} CASCADE`);
    },
  };

  await runQuery(url.href, `CREATE SCHEMA ${schemaName}`);
  // A separate process, because Jest cannot load node-pg-migrate, which is an ES module.
  const { exitCode, stderr } = await startCommand('migrate.ts', { DATABASE_URL: url.href }).result;
  if (exitCode !== 0) {
    await database.drop();
    throw new Error(stderr);
  }
  return database;
}
