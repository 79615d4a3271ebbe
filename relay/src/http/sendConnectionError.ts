import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyBaseLogger } from 'fastify';
import { ERROR_STATUS_CODES, type ErrorResponse } from '../../../src/protocol/http';

function convertConnectionError({ code }: ConnectionError): ErrorResponse['error'] {
  return code === 'ERR_HTTP_REQUEST_TIMEOUT'
    ? { code: 'request_timeout', message: 'the request was incomplete at the deadline' }
    : { code: 'bad_request', message: `the request is not valid HTTP (${code})` };
}

/** Answers a stalled or malformed request. Node reports these on the socket, without a reply. */
export function sendConnectionError(
  connectionError: ConnectionError,
  socket: Socket,
  logger: FastifyBaseLogger,
): void {
  if (socket.writable) {
    const error = convertConnectionError(connectionError);
    const statusCode = ERROR_STATUS_CODES[error.code];
    const body = JSON.stringify({ error } satisfies ErrorResponse);
    logger.info({ code: error.code }, error.message);
    socket.write(
      [
        `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
