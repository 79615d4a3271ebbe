import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS } from './pool';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies the pending migrations to the connection's default schema and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsSchema: rows[0].schema,
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(migration => migration.name);
  } catch (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  } finally {
    await client.end();
  }
}
