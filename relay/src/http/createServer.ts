import Fastify, { type FastifyInstance } from 'fastify';
import type { RelayConfiguration } from '../configuration';
import { describeError } from '../describeError';
import { RelayError } from '../RelayError';
import { sendConnectionError } from './sendConnectionError';
import { sendError } from './sendError';

const MAX_JSON_BODY_BYTES = 1024;
const CONNECTION_CHECK_INTERVAL_MS = 250;
const SHUTDOWN_MARGIN_MS = 1000;

export interface LogStream {
  write(line: string): void;
}

/**
 * `close()` waits for every socket. A keep-alive socket stays open after its last response, and a
 * closing server no longer enforces `requestTimeout` on a stalled upload.
 */
function closeConnectionsOnShutdown(server: FastifyInstance, timeoutMs: number): void {
  const httpServer = server.server;
  server.addHook('preClose', async () => {
    server.log.info('shutting down');
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      CONNECTION_CHECK_INTERVAL_MS,
    );
    const forceTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
    httpServer.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(forceTimer);
    });
  });
}

/** Creates a server without routes. */
export function createServer(
  { LOG_LEVEL, TRUSTED_PROXIES }: RelayConfiguration,
  deadlineMs: number,
  logStream?: LogStream,
): FastifyInstance {
  const server: FastifyInstance = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: TRUSTED_PROXIES,
    // Node enforces requestTimeout only at a connection check, and never before headersTimeout.
    requestTimeout: deadlineMs,
    http: { headersTimeout: deadlineMs, connectionsCheckingInterval: CONNECTION_CHECK_INTERVAL_MS },
    // Fastify's defaults for these three options do not send the protocol's error body.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: (error, socket) => sendConnectionError(error, socket, server.log),
    logger: {
      level: LOG_LEVEL,
      stream: logStream,
      // The default serializers write the client's address and every property of an error.
      serializers: {
        req: ({ method, url }) => ({ method, url }),
        err: error => ({
          type: error.name,
          message: describeError(error),
          stack: error.stack ?? '',
        }),
      },
    },
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(({ method, url }) => {
    throw new RelayError('not_found', `no route matches ${method} ${url}`);
  });
  // Responses depend on the device header, so neither a proxy nor the phone may cache them.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  closeConnectionsOnShutdown(server, deadlineMs + SHUTDOWN_MARGIN_MS);
  return server;
}
