import type { FastifyBaseLogger } from 'fastify';
import { Pool, types, type PoolClient } from 'pg';
import { RelayError } from '../RelayError';

export const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 3000;
const UNRESPONSIVE_PEER_TIMEOUT_MS = 10_000;

// The default parser returns local midnight, which is the previous UTC date east of Greenwich.
types.setTypeParser(types.builtins.DATE, text => text);

export function createPool(databaseUrl: string, logger: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Only statement_timeout cancels a slow statement; query_timeout would leave it running.
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // After a network partition these free the pooled connection and the row lock.
    query_timeout: UNRESPONSIVE_PEER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: UNRESPONSIVE_PEER_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool re-emits those of idle clients
  // only, so each client needs its own listener while it is checked out.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('acquire', client => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** A failure of `operation` closes the connection, which rolls back an open transaction. */
export async function runWithClient<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  let client: PoolClient | undefined;
  try {
    client = await pool.connect();
    const result = await operation(client);
    client.release();
    return result;
  } catch (error) {
    client?.release(true);
    throw error instanceof RelayError
      ? error
      : new RelayError('database_unavailable', 'the database request failed', { cause: error });
  }
}

export function runTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runWithClient(pool, async client => {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  });
}
