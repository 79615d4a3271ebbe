import rateLimit from '@fastify/rate-limit';
import { SCAN_DEADLINE_MS } from '../../src/protocol/http';
import type { RelayConfiguration } from './configuration';
import { createPool } from './database/pool';
import { createQuotaRepository } from './database/quotaRepository';
import { createServer, type LogStream } from './http/createServer';
import { registerHealthRoute } from './http/healthRoute';
import { registerQuotaRoutes } from './http/quotaRoutes';
import { registerScanRoute } from './http/scanRoute';
import { RelayError } from './RelayError';
import { createScanLimiter } from './scan/scanLimiter';
import { createVisionAdapter } from './vision/visionAdapter';

export interface Relay {
  url: string;
  /** Stops accepting connections, finishes the requests in flight and closes the database pool. */
  close(): Promise<void>;
}

export interface RelayOptions {
  getTimestampMs?: () => number;
  deadlineMs?: number;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

export async function startRelay(
  configuration: RelayConfiguration,
  { getTimestampMs = Date.now, deadlineMs = SCAN_DEADLINE_MS, logStream }: RelayOptions = {},
): Promise<Relay> {
  const visionAdapter = await createVisionAdapter(configuration);
  const scanLimiter = createScanLimiter(configuration, getTimestampMs);
  const server = createServer(configuration, deadlineMs, logStream);
  const pool = createPool(configuration.DATABASE_URL, server.log);
  const quotaRepository = createQuotaRepository(pool, getTimestampMs);
  server.addHook('onClose', () => pool.end());

  await server.register(rateLimit, {
    global: false,
    max: configuration.MAX_SCANS_PER_ADDRESS_PER_MINUTE,
    timeWindow: '1 minute',
    // The plugin's default status is 429, which the app reads as an exhausted quota.
    errorResponseBuilder: (_request, { max }) =>
      new RelayError('rate_limited', `the address exceeded ${max} requests a minute`),
  });
  await server.register(registerHealthRoute, { quotaRepository });
  await server.register(registerQuotaRoutes, { quotaRepository });
  await server.register(registerScanRoute, {
    quotaRepository,
    scanLimiter,
    visionAdapter,
    deadlineMs,
  });

  const url = await server.listen({ host: configuration.HOST, port: configuration.PORT });
  return { url, close: () => server.close() };
}
