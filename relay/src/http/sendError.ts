import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS_CODES, type ErrorCode, type ErrorResponse } from '../../../src/protocol/http';
import { describeError } from '../describeError';
import { RelayError } from '../RelayError';

const PARSER_ERROR_CODES: ErrorCode[] = [
  'bad_request',
  'payload_too_large',
  'unsupported_media_type',
];

function convertError(error: FastifyError): RelayError {
  const parserErrorCode = PARSER_ERROR_CODES.find(
    code => ERROR_STATUS_CODES[code] === error.statusCode,
  );
  return parserErrorCode
    ? new RelayError(parserErrorCode, error.message)
    : new RelayError('internal_error', 'the relay failed unexpectedly');
}

export function sendError(
  error: FastifyError | RelayError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, quota } = error instanceof RelayError ? error : convertError(error);
  const statusCode = ERROR_STATUS_CODES[code];
  if (code === 'internal_error') {
    request.log.error({ code, err: error }, message);
  } else {
    request.log[statusCode >= 500 ? 'warn' : 'info']({ code }, describeError(error));
  }
  reply.status(statusCode).send({ error: { code, message }, quota } satisfies ErrorResponse);
}
